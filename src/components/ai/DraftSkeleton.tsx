import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';

/** Holds the space of a list of sections or steps while it is drafted. */
export function DraftSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Card style={styles.card}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={24} height={24} />
          <View style={styles.lines}>
            <Skeleton height={12} />
            <Skeleton width="60%" height={12} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  lines: { flex: 1, gap: spacing.sm },
});
