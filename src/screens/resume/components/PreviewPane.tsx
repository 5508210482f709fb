import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme';

export function PreviewPane({
  caption,
  children,
}: PropsWithChildren<{ caption: string }>): ReactNode {
  return (
    <View style={styles.pane}>
      {children}
      <AppText variant="caption" color="secondaryText" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
