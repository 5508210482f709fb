import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { SyncNotice } from '../SyncNotice';
import { FixedFooter } from './FixedFooter';
import { HeroScrollView } from './HeroScrollView';
import { useTabBarClearance } from './tabBarMetrics';

interface TabScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** True when the content starts inside the header's `overlap`. That header shows the sync notice. */
  isOverlapping?: boolean;
}

/** A tab whose header scrolls with its content. */
export function TabScreen({ header, isOverlapping = false, children }: TabScreenProps): ReactNode {
  const styles = useStyles();
  const clearance = useTabBarClearance();
  return (
    <HeroScrollView contentContainerStyle={{ paddingBottom: clearance }}>
      {header}
      <View style={[styles.content, !isOverlapping && styles.topPadding]}>
        {!isOverlapping && <SyncNotice />}
        {children}
      </View>
    </HeroScrollView>
  );
}

interface TabListScreenProps<TItem> extends Pick<
  FlashListProps<TItem>,
  'data' | 'renderItem' | 'extraData'
> {
  header: ReactNode;
  /** Scrolls above the first item. */
  intro?: ReactNode;
  emptyState: ReactNode;
  /** Fixed above the tab bar. */
  footer?: ReactNode;
}

function ItemSeparator(): ReactNode {
  return <View style={useStyles().separator} />;
}

/** A tab with a fixed header and a list that renders only its visible rows. */
export function TabListScreen<TItem extends { id: string }>({
  header,
  intro,
  emptyState,
  footer,
  ...listProps
}: TabListScreenProps<TItem>): ReactNode {
  const styles = useStyles();
  const clearance = useTabBarClearance();
  const listRef = useRef<FlashListRef<TItem>>(null);
  useScrollToTop(listRef);
  return (
    <View style={styles.screen}>
      {header}
      <FlashList
        {...listProps}
        ref={listRef}
        // Otherwise the list captures the first tap in a row's sheet while the keyboard is open.
        keyboardShouldPersistTaps="handled"
        keyExtractor={item => item.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.md,
          paddingBottom: footer ? spacing.md : clearance,
        }}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <View style={styles.listTopMargin} />
            <SyncNotice />
            {intro}
          </View>
        }
        ListEmptyComponent={<>{emptyState}</>}
      />
      {footer ? (
        <FixedFooter style={[styles.content, styles.footer, { paddingBottom: clearance }]}>
          {footer}
        </FixedFooter>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: spacing.gap, paddingHorizontal: spacing.md },
  topPadding: { paddingTop: spacing.md },
  listHeader: { gap: spacing.gap, paddingBottom: spacing.gap },
  listTopMargin: { height: spacing.xs },
  separator: { height: spacing.gap },
  footer: { paddingTop: spacing.gap, borderTopWidth: 1, borderTopColor: colors.border },
}));
