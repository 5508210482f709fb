import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Estimate } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { BandBadge } from '../../../components/BandBadge';
import { Card, Divider } from '../../../components/Card';
import { PercentileBar } from '../../../components/charts/PercentileBar';
import { ScoreGauge } from '../../../components/charts/ScoreGauge';
import { getHourlyAmount } from '../../../domain/money/parseAmount';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';

function Verdict({ estimate }: { estimate: Estimate }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { score, band, currentBase, currency } = estimate;
  if (score === null || band === null || currentBase === null) {
    return <AppText color="secondaryText">{t('estimate.result.noScore')}</AppText>;
  }

  // The score is a measured share only between the 25th and 90th percentiles.
  const sentences: string[] = [];
  if (score < 25) sentences.push(t('estimate.result.positionBottom'));
  else if (score > 90) sentences.push(t('estimate.result.positionTop'));
  else sentences.push(t('estimate.result.position', { score }));

  const formatGap = (target: string): string =>
    money.formatWholeAmount(new Big(target).minus(currentBase).round(0, Big.roundUp), currency);
  if (score < 50)
    sentences.push(t('estimate.result.toMedian', { amount: formatGap(estimate.p50) }));
  else if (score < 75)
    sentences.push(t('estimate.result.toTopQuarter', { amount: formatGap(estimate.p75) }));

  return (
    <View style={styles.verdict}>
      <ScoreGauge score={score} />
      <View style={styles.verdictText}>
        <BandBadge band={band} />
        <AppText variant="caption" color="secondaryText">
          {sentences.join(' ')}
        </AppText>
      </View>
    </View>
  );
}

export function ResultCard({ estimate }: { estimate: Estimate }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <Card>
      <View>
        <AppText color="secondaryText">
          {[estimate.title, t(`common.levels.${estimate.level}`), estimate.cityName].join(' · ')}
        </AppText>
        <View style={styles.headline}>
          <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
            {money.formatWholeAmount(estimate.p50, estimate.currency)}
          </AppText>
          <AppText color="secondaryText">{t('estimate.result.median')}</AppText>
          {estimate.isApproximate && (
            <Badge tone="warning" label={t('estimate.result.approximate')} />
          )}
        </View>
        <AppText variant="caption" color="secondaryText">
          {t('estimate.result.hourly', {
            amount: money.formatAmount(getHourlyAmount(estimate.p50), estimate.currency),
          })}
        </AppText>
      </View>
      <PercentileBar
        percentiles={estimate}
        pay={estimate.currentBase}
        currency={money.getCurrency(estimate.currency)}
      />
      <Divider />
      <Verdict estimate={estimate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  verdictText: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
