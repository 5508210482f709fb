import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { HeroHeader } from './HeroHeader';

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
  return (
    <HeroHeader overlap={overlap}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="title" color="onBrand">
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
  row: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
