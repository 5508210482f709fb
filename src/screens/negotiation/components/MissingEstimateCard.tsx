import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Estimate } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../context/ServicesContext';
import { findCity } from '../../../domain/city/cities';
import { FREE_LIMITS } from '../../../domain/entitlement/permissions';
import { createEstimate } from '../../../domain/estimate/createEstimate';
import { useDataset } from '../../../hooks/useDataset';
import { usePermissions } from '../../../hooks/usePermissions';
import { saveEstimate } from '../../../redux/estimates';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectProfile } from '../../../redux/profile';

/** Offers to save an estimate of the profile's job in `cityId`, or to open the estimate form. */
export function MissingEstimateCard({ cityId }: { cityId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { createId, getCurrentTime } = useServices();
  const dataset = useDataset();
  const profile = useAppSelector(selectProfile);
  const { remainingEstimateCount } = usePermissions();
  const city = findCity(dataset, cityId)?.name ?? t('negotiation.noEstimate.unknownCity');
  // A score of the profile's pay against another city's market would misstate the user's Pay IQ.
  const currentBase = profile?.cityId === cityId ? profile.currentBase : null;
  const estimate =
    profile &&
    createEstimate(dataset, { ...profile, cityId, currentBase }, getCurrentTime()).estimate;

  function saveOrOpenPaywall(newEstimate: Estimate): void {
    if (dispatch(saveEstimate(createId(), newEstimate))) showToast(t('estimate.result.saved'));
    else navigation.navigate('Paywall', { reason: 'estimates' });
  }

  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('negotiation.noEstimate.title', { city })}
      text={
        estimate
          ? t('negotiation.noEstimate.text', {
              title: estimate.title,
              level: t(`common.levels.${estimate.level}`),
            })
          : t('negotiation.noEstimate.noDataText')
      }
      action={
        estimate && {
          label: t('negotiation.noEstimate.action', { city }),
          onPress: () => saveOrOpenPaywall(estimate),
        }
      }
    >
      {remainingEstimateCount !== null && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('estimate.form.quota', {
            count: remainingEstimateCount,
            max: FREE_LIMITS.estimatesPerMonth,
          })}
        </AppText>
      )}
      <Button
        variant={estimate ? 'link' : 'primary'}
        label={t('negotiation.noEstimate.otherJob')}
        onPress={() => navigation.navigate('EstimateForm')}
      />
    </EmptyState>
  );
}
