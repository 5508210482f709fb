import { createContext, useContext, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useColors } from '../context/ThemeContext';
import { MAX_FONT_SCALE_BY_VARIANT, typography, type ColorName, type TextVariant } from '../theme';

/** Limits the font scale of every `AppText` below it. */
export const MaxFontScaleContext = createContext(Infinity);

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  'aria-live'?: 'polite';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  'aria-live': liveRegion,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const maxFontScale = Math.min(
    MAX_FONT_SCALE_BY_VARIANT[variant],
    useContext(MaxFontScaleContext),
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      // The native `Text` ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
