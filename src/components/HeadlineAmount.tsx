import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_LAYOUT_MAX_FONT_SCALE, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';

/** Longer amounts do not fit 320 points in the largest type. */
const MAX_LARGE_LENGTH = 11;

interface HeadlineAmountProps {
  text: string;
  /** Follows the amount, such as "a year", and wraps below it when it does not fit. */
  unit?: string;
  color?: ColorName;
}

export function HeadlineAmount({ text, unit, color }: HeadlineAmountProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText
        variant={text.length > MAX_LARGE_LENGTH ? 'headline' : 'amount'}
        color={color}
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        {text}
      </AppText>
      {unit ? (
        <AppText color={color === 'onBrand' ? color : 'secondaryText'}>{unit}</AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
