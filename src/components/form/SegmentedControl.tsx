import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radius, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** The largest scale at which the five experience levels fit one row on a 360-point screen. */
const MAX_FONT_SCALE = 1.3;

interface SegmentedControlProps<TValue extends string> {
  accessibilityLabel: string;
  values: readonly TValue[];
  selectedValue: TValue;
  getLabel: (value: TValue) => string;
  onSelect: (value: TValue) => void;
}

export function SegmentedControl<TValue extends string>({
  accessibilityLabel,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<TValue>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              values.length === 2 && styles.half,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant={isSelected ? 'label' : 'body'}
              color={isSelected ? 'link' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.input,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
  },
  half: { flexBasis: 0 },
  selected: { backgroundColor: colors.card, boxShadow: shadows.card },
}));
