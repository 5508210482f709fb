import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Estimate } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { PercentileBar } from '../../../components/charts/PercentileBar';
import { ScoreGauge } from '../../../components/charts/ScoreGauge';
import { Skeleton } from '../../../components/Skeleton';
import { Touchable } from '../../../components/Touchable';
import { useIsFirstRender } from '../../../hooks/useIsFirstRender';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';

const SKELETON_HEIGHT = 246;

export function ScoreCard({
  estimate,
  onPress,
}: {
  estimate: Estimate;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const isFirstRender = useIsFirstRender();
  const { score, band, currentBase, currency, title, cityName } = estimate;

  function describeGap(pay: string): string {
    const gap = new Big(pay).minus(estimate.p50).round();
    const values = { amount: money.formatWholeAmount(gap.abs(), currency), title, city: cityName };
    if (gap.eq(0)) return t('home.score.equal', values);
    return t(gap.gt(0) ? 'home.score.above' : 'home.score.below', values);
  }

  if (isFirstRender) return <Skeleton height={SKELETON_HEIGHT} />;
  return (
    <Touchable accessibilityHint={t('home.score.open')} onPress={onPress}>
      <Card>
        <View style={styles.summary}>
          {score !== null && <ScoreGauge score={score} />}
          <View style={styles.text}>
            <AppText variant="caption" color="secondaryText">
              {band ? t('home.score.label') : `${title} · ${cityName}`}
            </AppText>
            <AppText variant={band ? 'heading' : 'display'}>
              {band ? t(`estimate.bands.${band}`) : money.formatWholeAmount(estimate.p50, currency)}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {currentBase ? describeGap(currentBase) : t('estimate.result.noScore')}
            </AppText>
            {estimate.isApproximate && (
              <Badge tone="warning" label={t('estimate.result.approximate')} />
            )}
          </View>
        </View>
        <PercentileBar
          percentiles={estimate}
          pay={currentBase}
          currency={money.getCurrency(currency)}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
