import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Estimate } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import type { AppRecord } from '../../../redux/records/recordTypes';

interface MissingRateCardProps {
  estimate: Estimate;
  offer: AppRecord<'offer'> | undefined;
}

/** Opens the form that holds the unconvertible pay: the offer's, or else the estimate's. */
export function MissingRateCard({ estimate, offer }: MissingRateCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const foreignOffer = offer?.data.currency === estimate.currency ? undefined : offer;
  return (
    <EmptyState
      icon="swap-horizontal"
      tone="warning"
      title={t('negotiation.missingRate.title')}
      text={t('negotiation.missingRate.text', {
        currency: foreignOffer?.data.currency ?? estimate.convertedFrom?.currency,
        marketCurrency: estimate.currency,
      })}
      action={
        foreignOffer
          ? {
              label: t('negotiation.missingRate.editOffer'),
              onPress: () => navigation.navigate('OfferForm', { offerId: foreignOffer.id }),
            }
          : { label: t('estimate.list.new'), onPress: () => navigation.navigate('EstimateForm') }
      }
    />
  );
}
