import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../../context/ThemeContext';
import { FIXED_LAYOUT_MAX_FONT_SCALE, radius } from '../../theme';
import { AppText } from '../AppText';
import { clamp } from './percentileBarLayout';

export const MARKER_LABEL_HEIGHT = 38;
const KNOB_SIZE = 22;

interface PayMarkerProps {
  label: string;
  x: number;
  barWidth: number;
}

/** The user's position on `PercentileBar`. It slides in from the left unless the system reduces motion. */
export function PayMarker({ label, x, barWidth }: PayMarkerProps): ReactNode {
  const styles = useStyles();
  const [labelWidth, setLabelWidth] = useState(0);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 700 }));
  }, [progress]);

  const labelLeft = clamp(x - labelWidth / 2, 0, barWidth - labelWidth);
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x * progress.get() - KNOB_SIZE / 2 }],
  }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: labelLeft * progress.get() }],
  }));

  return (
    <>
      <Animated.View style={[styles.knobColumn, knobStyle]}>
        <View style={styles.pointer} />
        <View style={styles.knob} />
      </Animated.View>
      <Animated.View
        style={[styles.label, labelStyle]}
        onLayout={event => setLabelWidth(event.nativeEvent.layout.width)}
      >
        <AppText
          variant="captionStrong"
          color="card"
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  label: {
    position: 'absolute',
    height: 26,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
  knobColumn: { position: 'absolute', top: 21, width: KNOB_SIZE, alignItems: 'center', gap: 5 },
  pointer: { width: 8, height: 8, backgroundColor: colors.text, transform: [{ rotate: '45deg' }] },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
}));
