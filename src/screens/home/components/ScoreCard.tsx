import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { Estimate } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card, Divider } from '../../../components/Card';
import { GaugeRow } from '../../../components/charts/GaugeRow';
import { PercentileBar } from '../../../components/charts/PercentileBar';
import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { Skeleton } from '../../../components/Skeleton';
import { Touchable } from '../../../components/Touchable';
import { getMarketDifference } from '../../../domain/estimate/marketAmount';
import { useIsFirstRender } from '../../../hooks/useIsFirstRender';
import { useMoney } from '../../../hooks/useMoney';
import { usePeriodMoney } from '../../../hooks/usePeriodMoney';
import { spacing } from '../../../theme';

const SKELETON_HEIGHT = 246;

function MedianDifference({ estimate, pay }: { estimate: Estimate; pay: string }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { period, unit } = usePeriodMoney(estimate);
  const difference = getMarketDifference(pay, estimate.p50, period);
  const direction = difference.gt(0) ? 'above' : 'below';
  const amount = money.formatAmount(difference.abs(), estimate.currency);
  return (
    <AppText variant="caption" color="secondaryText">
      <Trans
        i18nKey={difference.eq(0) ? 'home.score.equal' : 'home.score.different'}
        components={{
          difference: (
            <AppText variant="captionStrong" color={direction === 'above' ? 'success' : 'text'}>
              {t(`home.score.${direction}`, { amount, unit })}
            </AppText>
          ),
          // An interpolated title would be parsed as markup.
          job: (
            <Text>{t('home.score.job', { title: estimate.title, city: estimate.cityName })}</Text>
          ),
        }}
      />
    </AppText>
  );
}

function Summary({ estimate }: { estimate: Estimate }): ReactNode {
  const { t } = useTranslation();
  const { period, formatMarketAmount } = usePeriodMoney(estimate);
  const { score, band, currentBase, title, level, cityName } = estimate;
  const approximateBadge = estimate.isApproximate && (
    <Badge tone="neutral" label={t('estimate.result.approximate')} />
  );
  if (score === null || band === null || currentBase === null) {
    return (
      <View style={styles.median}>
        <AppText variant="caption" color="secondaryText">
          {[title, t(`common.levels.${level}`), cityName].join(' · ')}
        </AppText>
        <HeadlineAmount
          text={formatMarketAmount(estimate.p50)}
          unit={t(`estimate.result.median.${period}`)}
        />
        {approximateBadge}
      </View>
    );
  }
  return (
    <GaugeRow score={score}>
      <View>
        <AppText variant="caption" color="secondaryText">
          {t('home.score.label')}
        </AppText>
        <AppText variant="heading">{t(`estimate.bands.${band}`)}</AppText>
      </View>
      <MedianDifference estimate={estimate} pay={currentBase} />
      {approximateBadge}
    </GaugeRow>
  );
}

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
  if (isFirstRender) return <Skeleton height={SKELETON_HEIGHT} />;
  return (
    <Touchable accessibilityHint={t('home.score.open')} onPress={onPress}>
      <Card>
        <Summary estimate={estimate} />
        <PercentileBar
          percentiles={estimate}
          pay={estimate.currentBase}
          period={estimate.payPeriod}
          currency={money.getCurrency(estimate.currency)}
        />
        {estimate.score === null && (
          <>
            <Divider />
            <AppText variant="caption" color="secondaryText">
              {t('estimate.result.savedWithoutScore')}
            </AppText>
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ median: { alignItems: 'flex-start', gap: spacing.xs } });
