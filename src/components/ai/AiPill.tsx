import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Badge } from '../Badge';
import { Touchable } from '../Touchable';

interface AiPillProps {
  label: string;
  /** Without it, the pill only labels text as a draft. */
  onPress?: () => void;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function AiPill({
  label,
  onPress,
  accessibilityLabel = label,
  isDisabled,
}: AiPillProps): ReactNode {
  const badge = <Badge label={label} tone="ai" icon="creation" />;
  if (!onPress) return badge;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});
