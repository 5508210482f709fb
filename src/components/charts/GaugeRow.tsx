import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { ScoreGauge } from './ScoreGauge';

const MIN_TEXT_WIDTH = 130;

/** The gauge beside its verdict, or above it when large text needs the full width. */
export function GaugeRow({ score, children }: PropsWithChildren<{ score: number }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <ScoreGauge score={score} />
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
});
