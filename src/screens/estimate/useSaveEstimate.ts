import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Estimate } from '../../api/generated';
import { showToast } from '../../components/ToastHost';
import { saveEstimate } from '../../redux/estimates';
import { useAppDispatch } from '../../redux/hooks';

/** The returned function opens the Paywall and returns false when the quota is used up. */
export function useSaveEstimate(): (id: string, estimate: Estimate) => boolean {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (id, estimate) => {
    const isSaved = dispatch(saveEstimate(id, estimate));
    if (isSaved) showToast(t('estimate.result.saved'));
    else navigation.navigate('Paywall', { reason: 'estimates' });
    return isSaved;
  };
}
