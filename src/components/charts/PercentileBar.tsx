import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Currency } from '../../api/generated';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles, useColors } from '../../context/ThemeContext';
import { roundMarketAmount } from '../../domain/estimate/marketAmount';
import type { Percentiles } from '../../domain/estimate/score';
import { formatAmount, formatCompactAmount } from '../../domain/money/formatAmount';
import { getPeriodAmount, type PayPeriod } from '../../domain/payPeriod';
import { radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { MARKER_LABEL_HEIGHT, PayMarker } from './PayMarker';
import { getBarFraction, spreadLabels } from './percentileBarLayout';

const PERCENTILE_KEYS = ['p25', 'p50', 'p75', 'p90'] as const;
const SEGMENTS = [
  { from: 'p25', to: 'p50', color: 'chartLow' },
  { from: 'p50', to: 'p75', color: 'chartMiddle' },
  { from: 'p75', to: 'p90', color: 'chartHigh' },
] as const;
const CHARACTER_WIDTH_BY_VARIANT = { label: 8.5, captionStrong: 7.2 };
const MIN_LABEL_WIDTH = 50;
/** Labels that need more of the bar than this would stand far from their marks, so they use the smaller variant. */
const MAX_LABEL_WIDTH_FRACTION = 0.2;

interface PercentileBarProps {
  percentiles: Percentiles;
  pay: string | null;
  /** Whose figure `pay` is. */
  payKind?: 'current' | 'offer';
  /** The period of the labels. `percentiles` and `pay` are annual. */
  period?: PayPeriod;
  currency: Pick<Currency, 'symbol' | 'minorUnitCount'>;
}

export function PercentileBar({
  percentiles,
  pay,
  payKind = 'current',
  period = 'year',
  currency,
}: PercentileBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const separators = useServices().locale.getNumberSeparators();
  const [width, setWidth] = useState(0);

  const getX = (amount: string): number =>
    width * getBarFraction(Number(amount), Number(percentiles.p25), Number(percentiles.p90));
  const formatPercentile = (amount: string): string =>
    formatAmount(roundMarketAmount(amount, period), currency, separators);
  // An hourly rate is short, and its cents matter.
  const isHourly = period === 'hour';
  const formatPay = (amount: string): string =>
    formatAmount(getPeriodAmount(amount, period).round(isHourly ? 2 : 0), currency, separators);
  const formatMarkerPay = (amount: string): string =>
    isHourly
      ? formatPay(amount)
      : formatCompactAmount(getPeriodAmount(amount, period), currency, separators);
  const labels = PERCENTILE_KEYS.map(key =>
    formatCompactAmount(roundMarketAmount(percentiles[key], period), currency, separators),
  );
  const characterCount = Math.max(...labels.map(label => label.length));
  const fullTextWidth = characterCount * CHARACTER_WIDTH_BY_VARIANT.label + spacing.gap;
  const isCrowded = fullTextWidth > width * MAX_LABEL_WIDTH_FRACTION;
  const textWidth = isCrowded
    ? characterCount * CHARACTER_WIDTH_BY_VARIANT.captionStrong + spacing.sm
    : fullTextWidth;
  const labelWidth = Math.min(Math.max(textWidth, MIN_LABEL_WIDTH), width / labels.length);
  const labelCenters = spreadLabels(
    PERCENTILE_KEYS.map(key => getX(percentiles[key])),
    labelWidth,
    width,
  );
  const description = [
    t('estimate.bar.description', {
      p25: formatPercentile(percentiles.p25),
      p50: formatPercentile(percentiles.p50),
      p75: formatPercentile(percentiles.p75),
      p90: formatPercentile(percentiles.p90),
    }),
    ...(pay ? [t(`estimate.bar.${payKind}.description`, { amount: formatPay(pay) })] : []),
  ].join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={[styles.track, { marginTop: pay ? MARKER_LABEL_HEIGHT : spacing.sm }]}>
        {SEGMENTS.map(({ from, to, color }) => {
          const left = getX(percentiles[from]);
          const segmentWidth = Math.max(getX(percentiles[to]) - left - 2, 2);
          return (
            <View
              key={from}
              style={[
                styles.segment,
                { left: left + 1, width: segmentWidth, backgroundColor: colors[color] },
              ]}
            />
          );
        })}
      </View>
      <View style={styles.labels}>
        {width > 0 &&
          PERCENTILE_KEYS.map((key, index) => (
            <View
              key={key}
              style={[
                styles.label,
                { width: labelWidth, left: (labelCenters[index] ?? 0) - labelWidth / 2 },
              ]}
            >
              <AppText
                variant={isCrowded ? 'captionStrong' : 'label'}
                allowFontScaling={false}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {labels[index]}
              </AppText>
              <AppText variant="caption" color="secondaryText" allowFontScaling={false}>
                {t(`estimate.bar.${key}`)}
              </AppText>
            </View>
          ))}
      </View>
      {pay && width > 0 ? (
        <PayMarker
          label={t(`estimate.bar.${payKind}.marker`, { amount: formatMarkerPay(pay) })}
          x={getX(pay)}
          barWidth={width}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 14, borderRadius: radius.pill, backgroundColor: colors.inset },
  segment: { position: 'absolute', top: 0, bottom: 0, borderRadius: 4 },
  labels: { height: 40, marginTop: spacing.sm },
  label: { position: 'absolute', alignItems: 'center' },
}));
