import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { SyncNotice } from '../SyncNotice';
import { useTabBarClearance } from './tabBarMetrics';

interface TabScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** True when the content starts inside the header's `overlap`. That header shows the sync notice. */
  isOverlapping?: boolean;
}

/** A tab whose header scrolls with its content. */
export function TabScreen({ header, isOverlapping = false, children }: TabScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={styles.screen}>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm)}
        contentContainerStyle={{ paddingBottom: useTabBarClearance() }}
      >
        {header}
        <View style={[styles.content, !isOverlapping && styles.topPadding]}>
          {!isOverlapping && <SyncNotice />}
          {children}
        </View>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
    </View>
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
  return (
    <View style={styles.screen}>
      {header}
      <FlashList
        {...listProps}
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
        <View style={[styles.content, styles.footer, { paddingBottom: clearance }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: spacing.gap, paddingHorizontal: spacing.md },
  topPadding: { paddingTop: spacing.md },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.brand,
  },
  listHeader: { gap: spacing.gap, paddingBottom: spacing.gap },
  listTopMargin: { height: spacing.xs },
  separator: { height: spacing.gap },
  footer: { paddingTop: spacing.gap, borderTopWidth: 1, borderTopColor: colors.border },
}));
