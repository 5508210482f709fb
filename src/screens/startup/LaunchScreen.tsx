import type { ReactNode } from 'react';
import { ActivityIndicator, StatusBar, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { createThemedStyles, useColors } from '../../context/ThemeContext';

/** The size of the mark in `LaunchScreen.storyboard`. */
const MARK_SIZE = 144;

/** Continues the native launch screen, with the mark of `appIcon.svg`, while storage is read. */
export function LaunchScreen(): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Svg aria-hidden width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 108 108">
        <Path
          d="M31.4 79.6a32 32 0 1 1 45.2 0"
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={10}
          strokeLinecap="round"
        />
        <Path d="M54 58l12.5-16" stroke={colors.aiAccent} strokeWidth={8} strokeLinecap="round" />
        <Circle cx={54} cy={58} r={8} fill={colors.aiAccent} />
      </Svg>
      <ActivityIndicator aria-hidden color={colors.onBrand} style={styles.spinner} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
  spinner: { position: 'absolute', bottom: '25%' },
}));
