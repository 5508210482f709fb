import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Estimate } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { BandBadge } from '../../../components/BandBadge';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { GaugeRow } from '../../../components/charts/GaugeRow';
import { PercentileBar } from '../../../components/charts/PercentileBar';
import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { getMarketDifference, roundMarketAmount } from '../../../domain/estimate/marketAmount';
import { getAlternatePeriod } from '../../../domain/payPeriod';
import { useMoney } from '../../../hooks/useMoney';
import { usePeriodMoney } from '../../../hooks/usePeriodMoney';
import { spacing } from '../../../theme';

interface ResultCardProps {
  estimate: Estimate;
  isSaved: boolean;
  /** Offered when the estimate has no score. */
  onOpenForm: () => void;
}

function Verdict({ estimate, isSaved, onOpenForm }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { period, unit } = usePeriodMoney(estimate);
  const { score, band, currentBase, currency } = estimate;
  if (score === null || band === null || currentBase === null) {
    return (
      <>
        <AppText color="secondaryText">
          {t(isSaved ? 'estimate.result.savedWithoutScore' : 'estimate.result.noScore')}
        </AppText>
        <Button
          variant="secondary"
          label={t(isSaved ? 'estimate.list.new' : 'estimate.result.addPay')}
          onPress={onOpenForm}
        />
      </>
    );
  }

  // The score is a measured share only between the 25th and 90th percentiles.
  const sentences: string[] = [];
  if (score < 25) sentences.push(t('estimate.result.positionBottom'));
  else if (score > 90) sentences.push(t('estimate.result.positionTop'));
  else sentences.push(t('estimate.result.position', { score }));

  const targetKey = score < 50 ? 'p50' : 'p75';
  const difference = getMarketDifference(currentBase, estimate[targetKey], period);
  if (difference.lt(0)) {
    const amount = money.formatAmount(difference.abs(), currency);
    sentences.push(t(`estimate.result.gap.${targetKey}`, { amount, unit }));
  }

  return (
    <GaugeRow score={score}>
      <BandBadge band={band} />
      <AppText variant="caption" color="secondaryText">
        {sentences.join(' ')}
      </AppText>
    </GaugeRow>
  );
}

export function ResultCard({ estimate, isSaved, onOpenForm }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { period, formatMarketAmount } = usePeriodMoney(estimate);
  const alternateMedian = roundMarketAmount(estimate.p50, getAlternatePeriod(period));
  return (
    <Card>
      <View>
        <AppText color="secondaryText">
          {[estimate.title, t(`common.levels.${estimate.level}`), estimate.cityName].join(' · ')}
        </AppText>
        <HeadlineAmount
          text={formatMarketAmount(estimate.p50)}
          unit={t(`estimate.result.median.${period}`)}
        />
        <AppText variant="caption" color="secondaryText">
          {t(`fields.pay.equivalents.${period}`, {
            amount: money.formatAmount(alternateMedian, estimate.currency),
          })}
        </AppText>
        {estimate.isApproximate && (
          <View style={styles.badgeRow}>
            <Badge tone="neutral" label={t('estimate.result.approximate')} />
          </View>
        )}
      </View>
      <PercentileBar
        percentiles={estimate}
        pay={estimate.currentBase}
        period={period}
        currency={money.getCurrency(estimate.currency)}
      />
      <Divider />
      <Verdict estimate={estimate} isSaved={isSaved} onOpenForm={onOpenForm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  badgeRow: { flexDirection: 'row', marginTop: spacing.sm },
});
