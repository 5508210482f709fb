import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BrandBackground } from '../../../components/BrandBackground';
import { Icon, type IconName } from '../../../components/Icon';
import { radius, spacing } from '../../../theme';

/** Its minimum height keeps the fields below it still while the result comes and goes. */
export function ResultPanel({ children }: PropsWithChildren): ReactNode {
  return (
    <BrandBackground aria-live="polite" style={styles.panel}>
      {children}
    </BrandBackground>
  );
}

interface MessagePanelProps {
  icon: IconName;
  title: string;
  text: string;
}

/** Shown while there is no result. */
export function MessagePanel({ icon, title, text }: MessagePanelProps): ReactNode {
  return (
    <ResultPanel>
      <Icon name={icon} size={32} color="onBrand" />
      <AppText variant="heading" color="onBrand">
        {title}
      </AppText>
      <AppText color="onBrand">{text}</AppText>
    </ResultPanel>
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
