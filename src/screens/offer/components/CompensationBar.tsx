import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useColors } from '../../../context/ThemeContext';
import {
  PAY_COMPONENTS,
  type Compensation,
  type PayComponent,
} from '../../../domain/offer/compensation';
import { radius, spacing, type ColorName } from '../../../theme';

const COLOR_BY_COMPONENT: Record<PayComponent, ColorName> = {
  base: 'chartMiddle',
  bonus: 'chartTeal',
  equity: 'chartViolet',
  perks: 'chartAmber',
};

interface CompensationBarProps {
  compensation: Compensation;
  /** The bar's share of the available width, from 0 to 1. */
  widthFraction?: number;
  height?: number;
}

/** Decorative: the text around it gives the amounts. */
export function CompensationBar({
  compensation,
  widthFraction = 1,
  height = 14,
}: CompensationBarProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { width: `${widthFraction * 100}%`, height }]}>
      {PAY_COMPONENTS.filter(component => compensation[component].gt(0)).map(component => (
        <View
          key={component}
          style={[
            styles.segment,
            {
              flexGrow: (100 * Number(compensation[component])) / Number(compensation.total),
              backgroundColor: colors[COLOR_BY_COMPONENT[component]],
            },
          ]}
        />
      ))}
    </View>
  );
}

interface CompensationLegendProps {
  components: readonly PayComponent[];
  /** Follows each component's name. */
  getValueText?: (component: PayComponent) => string;
}

export function CompensationLegend({
  components,
  getValueText,
}: CompensationLegendProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.legend}>
      {components.map(component => (
        <View key={component} style={styles.legendItem}>
          <View style={[styles.dot, { backgroundColor: colors[COLOR_BY_COMPONENT[component]] }]} />
          <AppText variant="caption" color="secondaryText">
            {t(`offer.components.${component}`)}
            {getValueText && ` ${getValueText(component)}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 3, borderRadius: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
