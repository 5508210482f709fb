import { useId, type ReactNode } from 'react';
import { View, StyleSheet, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../context/ThemeContext';

/** The blue gradient with faint circles, behind `children`. */
export function BrandBackground({ style, children, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View {...viewProps} style={[styles.container, { backgroundColor: colors.brand }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
              <Stop offset="0" stopColor={colors.brand} />
              <Stop offset="1" stopColor={colors.brandDeep} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          <Circle cx="90%" cy={36} r={92} fill={colors.onBrand} opacity={0.08} />
          <Circle cx="4%" cy="100%" r={68} fill={colors.onBrand} opacity={0.08} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
