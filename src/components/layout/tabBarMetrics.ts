import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';

export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.gap);
}

/** The bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useTabBarOffset() + sizes.tabBar + spacing.md;
}
