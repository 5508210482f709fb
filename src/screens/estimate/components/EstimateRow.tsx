import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Estimate } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { BandBadge } from '../../../components/BandBadge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SwipeTouchable } from '../../../components/Touchable';
import { formatDate } from '../../../domain/dates';
import { usePeriodMoney } from '../../../hooks/usePeriodMoney';
import { spacing } from '../../../theme';

export function EstimateRow({
  estimate,
  onPress,
}: {
  estimate: Estimate;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { period, formatMarketAmount } = usePeriodMoney(estimate);
  return (
    <SwipeTouchable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.text}>
          <AppText variant="label">{estimate.title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {[
              t(`common.levels.${estimate.level}`),
              estimate.cityName,
              // No-break spaces keep the date on one line.
              formatDate(estimate.createdAt).replace(/ /g, '\u00a0'),
            ].join(' · ')}
          </AppText>
          <View style={styles.median}>
            <AppText variant="title">{formatMarketAmount(estimate.p50)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t(`estimate.result.median.${period}`)}
            </AppText>
          </View>
          {(estimate.band !== null || estimate.isApproximate) && (
            <View style={styles.badges}>
              {estimate.band && <BandBadge band={estimate.band} />}
              {estimate.isApproximate && (
                <Badge tone="neutral" label={t('estimate.result.approximate')} />
              )}
            </View>
          )}
        </View>
        <Icon name="chevron-right" />
      </Card>
    </SwipeTouchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  median: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
