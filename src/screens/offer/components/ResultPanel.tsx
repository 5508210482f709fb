import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrandBackground } from '../../../components/BrandBackground';
import { radius, spacing } from '../../../theme';

/** Its minimum height keeps the fields below it still while the result comes and goes. */
export function ResultPanel({ children }: PropsWithChildren): ReactNode {
  return (
    <BrandBackground aria-live="polite" style={styles.panel}>
      {children}
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 168,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
  },
});
