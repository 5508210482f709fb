import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ToastHost';
import type { SaveResult } from '../../../redux/resumes';

/** Returns a function that opens the Paywall or shows a message for a refused save, and is true for a successful one. */
export function useSaveFeedback(): (result: SaveResult) => boolean {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return result => {
    if (result === 'tooLarge') showToast(t('resume.saveErrors.tooLarge'));
    else if (result !== 'saved')
      navigation.navigate('Paywall', {
        reason: result === 'templateLocked' ? 'templates' : 'resumes',
      });
    return result === 'saved';
  };
}
