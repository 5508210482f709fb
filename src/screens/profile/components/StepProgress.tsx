import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../context/ThemeContext';
import { radius, spacing } from '../../../theme';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
}

export function StepProgress({ stepIndex, stepCount }: StepProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', gap: spacing.sm },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.chartMiddle },
}));
