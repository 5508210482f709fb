import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { HeroHeader } from './HeroHeader';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  overlap?: number;
}

export function TabHeader({
  title,
  subtitle,
  action,
  overlap,
  children,
}: TabHeaderProps): ReactNode {
  const isNarrow = useIsNarrowWindow();
  return (
    <HeroHeader overlap={overlap}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant={isNarrow ? 'heading' : 'title'} color="onBrand">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="onBrand" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action}
      </View>
      {children}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
