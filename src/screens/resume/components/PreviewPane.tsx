import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';

/** The content of a screen whose document scrolls itself. */
export function PreviewPane({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.pane}>{children}</View>;
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
