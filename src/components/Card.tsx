import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, shadows, spacing } from '../theme';

interface CardProps extends ViewProps {
  /** For `ListRow` children, which have their own vertical padding. */
  isList?: boolean;
}

export function Card({ isList = false, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isList && styles.list, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.md,
    gap: spacing.gap,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  list: { paddingVertical: 0, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
