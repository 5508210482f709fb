import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Level } from '../../api/generated';
import { createThemedStyles } from '../../context/ThemeContext';
import { roundMarketAmount } from '../../domain/estimate/marketAmount';
import type { LevelMedian } from '../../domain/estimate/salaryByLevel';
import { useMoney } from '../../hooks/useMoney';
import { radius, spacing } from '../../theme';
import { AppText } from '../AppText';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 26;

interface SalaryByLevelChartProps {
  medians: LevelMedian[];
  currency: string;
  currentLevel: Level;
  /** Highlighted as the next step. */
  targetLevel?: Level;
}

export function SalaryByLevelChart({
  medians,
  currency,
  currentLevel,
  targetLevel,
}: SalaryByLevelChartProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  const maxMedian = Math.max(...medians.map(({ median }) => Number(median)));
  const description = medians
    .map(
      ({ level, median }) =>
        `${t(`common.levels.${level}`)} ${money.formatAmount(roundMarketAmount(median), currency)}`,
    )
    .join(', ');
  // A currency code is too wide for five columns, so it appears once, below the chart.
  const { symbol } = money.getCurrency(currency);
  const isSymbolOmitted = symbol.length > 1;
  const formatLabel = (median: string): string => {
    const label = money.formatCompactAmount(median, currency);
    return isSymbolOmitted ? label.replace(symbol, '').trim() : label;
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('estimate.byLevel.description', { medians: description })}
    >
      <View style={styles.columns}>
        {medians.map(({ level, median }) => {
          const isCurrent = level === currentLevel;
          const isHighlighted = level === (targetLevel ?? currentLevel);
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * Number(median)) / maxMedian);
          return (
            <View key={level} style={styles.column}>
              <AppText variant="captionStrong" allowFontScaling={false} numberOfLines={1}>
                {formatLabel(median)}
              </AppText>
              <View
                style={[
                  styles.bar,
                  isCurrent && styles.currentBar,
                  isHighlighted && styles.highlightedBar,
                  { height },
                ]}
              >
                {(isCurrent || isHighlighted) && (
                  <AppText
                    variant="captionStrong"
                    color={isHighlighted ? 'onBrand' : 'link'}
                    allowFontScaling={false}
                  >
                    {t(isCurrent ? 'estimate.byLevel.current' : 'estimate.byLevel.next')}
                  </AppText>
                )}
              </View>
              <AppText
                variant="caption"
                color="secondaryText"
                align="center"
                allowFontScaling={false}
                style={styles.levelLabel}
              >
                {t(`common.levels.${level}`)}
              </AppText>
            </View>
          );
        })}
      </View>
      {isSymbolOmitted && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('estimate.byLevel.unit', { currency })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.button,
    borderTopRightRadius: radius.button,
    backgroundColor: colors.border,
  },
  currentBar: { backgroundColor: colors.selected, borderWidth: 1, borderColor: colors.brand },
  highlightedBar: { backgroundColor: colors.brand },
  levelLabel: { width: 64, fontSize: 11 },
}));
