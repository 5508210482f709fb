import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../context/ServicesContext';
import { findCity } from '../../../domain/city/cities';
import { createEstimate } from '../../../domain/estimate/createEstimate';
import { useDataset } from '../../../hooks/useDataset';
import { useAppSelector } from '../../../redux/hooks';
import { selectProfile } from '../../../redux/profile';
import { RemainingEstimates } from '../../estimate/components/RemainingEstimates';
import { useSaveEstimate } from '../../estimate/useSaveEstimate';

/** Offers to save an estimate of the profile's job in `cityId`, or to open the estimate form. */
export function MissingEstimateCard({ cityId }: { cityId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveEstimate = useSaveEstimate();
  const { createId, getCurrentTime } = useServices();
  const dataset = useDataset();
  const profile = useAppSelector(selectProfile);
  const city = findCity(dataset, cityId)?.name ?? t('negotiation.noEstimate.unknownCity');
  // A score of the profile's pay against another city's market would misstate the user's Pay IQ.
  const currentBase = profile?.cityId === cityId ? profile.currentBase : null;
  const estimate =
    profile &&
    createEstimate(dataset, { ...profile, cityId, currentBase }, getCurrentTime()).estimate;

  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('negotiation.noEstimate.title', { city })}
      text={
        estimate
          ? t('negotiation.noEstimate.text', {
              title: estimate.title,
              level: t(`common.levels.${estimate.level}`).toLowerCase(),
            })
          : t('negotiation.noEstimate.noDataText')
      }
      action={
        estimate && {
          label: t('negotiation.noEstimate.action'),
          onPress: () => saveEstimate(createId(), estimate),
        }
      }
    >
      <RemainingEstimates />
      <Button
        variant={estimate ? 'link' : 'primary'}
        label={t('negotiation.noEstimate.otherJob')}
        onPress={() => navigation.navigate('EstimateForm')}
      />
    </EmptyState>
  );
}
