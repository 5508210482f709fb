import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { City } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { CardHeading } from '../../../components/CardHeading';
import { Notice } from '../../../components/Notice';
import { formatDate } from '../../../domain/dates';
import type { Comparison } from '../../../domain/offer/compareOffers';
import { findFourYearWinners, findWinners } from '../../../domain/offer/verdict';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';
import { PriceLevelsCard } from '../components/PriceLevelsCard';
import { BreakEvenCard } from './BreakEvenCard';
import { ComparisonTable } from './ComparisonTable';
import { MarketCard } from './MarketCard';
import { buildTableRows } from './tableRows';
import { VerdictCard } from './VerdictCard';

interface ComparisonViewProps {
  comparison: Comparison;
  homeCity: City;
}

export function ComparisonView({ comparison, homeCity }: ComparisonViewProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { offers, lockedOffers, rateDate } = comparison;
  const { annualRows, yearlyRows } = buildTableRows(offers, homeCity.currency, money, t);
  return (
    <>
      <VerdictCard comparison={comparison} homeCurrency={homeCity.currency} />
      {!homeCity.priceParity && offers.some(offer => offer.purchasingPower !== null) && (
        <Notice
          tone="warning"
          message={t('offer.compare.homeWithoutIndex', { city: homeCity.name })}
        />
      )}
      <ComparisonTable
        rows={annualRows}
        offers={offers}
        winners={findWinners(offers)}
        lockedOffers={lockedOffers}
      />
      {rateDate ? (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('offer.rateDate', { date: formatDate(rateDate) })}
        </AppText>
      ) : null}
      <BreakEvenCard offers={offers} />
      <View style={styles.yearsHeading}>
        <CardHeading
          title={t('offer.compare.yearsTitle')}
          subtitle={t('offer.compare.yearsText')}
        />
      </View>
      <ComparisonTable rows={yearlyRows} offers={offers} winners={findFourYearWinners(offers)} />
      <MarketCard offers={offers} />
      <PriceLevelsCard homeCity={homeCity} otherCities={offers.flatMap(({ city }) => city ?? [])} />
    </>
  );
}

const styles = StyleSheet.create({ yearsHeading: { marginTop: spacing.sm } });
