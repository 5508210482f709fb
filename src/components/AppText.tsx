import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useColors } from '../context/ThemeContext';
import { typography, type ColorName, type TextVariant } from '../theme';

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
  return (
    <Text
      {...textProps}
      // The native `Text` ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
