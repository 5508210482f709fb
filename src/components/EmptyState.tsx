import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { LabelledAction } from './Notice';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
  tone?: Tone;
  action?: LabelledAction;
}

/** An empty or failed screen: what happened, and what to do next. Below an `action`, `children` are link buttons. */
export function EmptyState({
  icon,
  title,
  text,
  tone,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={92} isRound />
        <AppText role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {text}
        </AppText>
      </View>
      {action && <Button {...action} />}
      {action && children ? <View style={styles.links}>{children}</View> : children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  summary: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  title: { marginTop: spacing.gap },
  links: { marginTop: -spacing.xs, marginBottom: -spacing.gap },
});
