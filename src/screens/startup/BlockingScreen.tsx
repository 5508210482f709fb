import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandBackground } from '../../components/BrandBackground';
import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { spacing } from '../../theme';

/** Replaces the whole app with a cause and its remedy. It needs neither a navigator nor the store. */
export function BlockingScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BrandBackground style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <View style={styles.logo}>
          <Logo />
        </View>
        <EmptyState {...props} />
      </ScrollView>
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.md },
  logo: { alignItems: 'center' },
});
