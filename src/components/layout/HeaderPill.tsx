import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { FIXED_LAYOUT_MAX_FONT_SCALE, radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface HeaderPillProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** A white button for use on a blue background. */
export function HeaderPill({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
}: HeaderPillProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.touchTarget}>
      <View style={styles.pill}>
        {icon && <Icon name={icon} size={16} color="brandDeep" />}
        <AppText
          variant="captionStrong"
          color="brandDeep"
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gap,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.onBrand,
  },
}));
