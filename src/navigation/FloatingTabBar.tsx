import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { useTabBarOffset } from '../components/layout/tabBarMetrics';
import { useIsNarrowWindow } from '../components/layout/useIsNarrowWindow';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, shadows, sizes, spacing } from '../theme';
import type { TabParams } from './types';

/** iOS has no trait for `tab`, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const ICONS_BY_TAB: Record<keyof TabParams, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Estimates: { active: 'chart-box', inactive: 'chart-box-outline' },
  Resumes: { active: 'file-document', inactive: 'file-document-outline' },
  Offers: { active: 'briefcase', inactive: 'briefcase-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomOffset = useTabBarOffset();
  const fontSize = useIsNarrowWindow() ? 10 : 11;

  function selectTab({ key, name }: Route<string>): void {
    // `useScrollToTop` listens for this event.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <>
      <View style={[styles.backdrop, { height: bottomOffset + radius.sheet }]} />
      <View role="tablist" style={[styles.bar, { bottom: bottomOffset }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isActive = index === state.index;
          const color = isActive ? 'link' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isActive}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon
                name={ICONS_BY_TAB[name][isActive ? 'active' : 'inactive']}
                size={24}
                color={color}
              />
              <AppText
                variant={isActive ? 'captionStrong' : 'caption'}
                color={color}
                allowFontScaling={false}
                numberOfLines={1}
                style={{ fontSize }}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Hides scrolled content between the bar and the bottom edge.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.page },
  bar: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    height: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
