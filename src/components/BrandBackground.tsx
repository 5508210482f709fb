import { useId, type ReactNode } from 'react';
import { View, StyleSheet, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createThemedStyles, useColors } from '../context/ThemeContext';
import { radius } from '../theme';

/** The blue gradient with faint circles, behind `children`. */
export function BrandBackground({ style, children, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View {...viewProps} style={[styles.container, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* A shape sized in percent keeps its first size when the native view resizes; a viewBox scales. */}
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
              <Stop offset="0" stopColor={colors.brand} />
              <Stop offset="1" stopColor={colors.brandDeep} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { overflow: 'hidden', backgroundColor: colors.brand },
  circle: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: colors.onBrand,
    opacity: 0.08,
  },
  topCircle: { width: 184, height: 184, top: -56, right: -53 },
  bottomCircle: { width: 136, height: 136, bottom: -68, left: -52 },
}));
