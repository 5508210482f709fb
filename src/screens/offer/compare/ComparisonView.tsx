import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { formatDate } from '../../../domain/dates';
import {
  compareOffers,
  type ComparedOffer,
  type OfferRecord,
} from '../../../domain/offer/compareOffers';
import { useDataset } from '../../../hooks/useDataset';
import { useMoney } from '../../../hooks/useMoney';
import { usePermissions } from '../../../hooks/usePermissions';
import { PriceLevelsCard } from '../components/PriceLevelsCard';
import { SectionHeading } from '../components/SectionCard';
import { BreakEvenCard } from './BreakEvenCard';
import { ComparisonTable } from './ComparisonTable';
import { MarketCard } from './MarketCard';
import { buildTableRows } from './tableRows';
import { VerdictCard } from './VerdictCard';

interface ComparisonViewProps {
  records: OfferRecord[];
  homeCity: City;
}

function UnrankedNotice({ offer, city, unrankedReason }: ComparedOffer): ReactNode {
  const { t } = useTranslation();
  if (!unrankedReason) return null;
  const reason =
    unrankedReason === 'missingRate'
      ? t('offer.missingRate', { from: offer.currency, to: city?.currency })
      : t('offer.missingIndex', { city: city?.name ?? t('offer.compare.itsCity') });
  return (
    <Notice
      tone="warning"
      message={t('offer.compare.unranked', { company: offer.company, reason })}
    />
  );
}

export function ComparisonView({ records, homeCity }: ComparisonViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const maxOfferCount = usePermissions().maxComparedOfferCount;
  const { offers, lockedOffers, rateDate } = compareOffers(useDataset(), records, {
    homeCity,
    maxOfferCount,
  });
  const { annualRows, yearlyRows } = buildTableRows(offers, homeCity.currency, money, t);
  return (
    <>
      {!homeCity.priceParity && (
        <Notice
          tone="warning"
          message={t('offer.compare.homeWithoutIndex', { city: homeCity.name })}
        />
      )}
      <VerdictCard offers={offers} homeCurrency={homeCity.currency} />
      {offers.map(offer => (
        <UnrankedNotice key={offer.id} {...offer} />
      ))}
      <ComparisonTable rows={annualRows} offers={offers} lockedOffers={lockedOffers} />
      {rateDate ? (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('offer.rateDate', { date: formatDate(rateDate) })}
        </AppText>
      ) : null}
      {lockedOffers.length > 0 && (
        <Notice
          tone="brand"
          icon="lock-outline"
          message={t('offer.compare.lockedNotice', { count: maxOfferCount })}
          action={{
            label: t('offer.compare.seePro'),
            onPress: () => navigation.navigate('Paywall', { reason: 'comparison' }),
          }}
        />
      )}
      <BreakEvenCard offers={offers} />
      <SectionHeading title={t('offer.compare.yearsTitle')} text={t('offer.compare.yearsText')} />
      <ComparisonTable rows={yearlyRows} offers={offers} />
      <MarketCard offers={offers} />
      <PriceLevelsCard homeCity={homeCity} otherCities={offers.flatMap(({ city }) => city ?? [])} />
    </>
  );
}
