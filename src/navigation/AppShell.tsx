import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ToastHost } from '../components/ToastHost';
import { useServices } from '../context/ServicesContext';
import { ColorSchemeContext } from '../context/ThemeContext';
import { useNativeAppearance } from '../hooks/useNativeAppearance';
import { useRunWhenActive } from '../hooks/useRunWhenActive';
import { useAppSelector } from '../redux/hooks';
import { colorsByScheme } from '../theme';
import { RootNavigator } from './RootNavigator';

/** Starts from effects, so the first screen is drawn before any request or dataset read. */
function useBackgroundUpdates(): void {
  const { sync, datasetStore } = useServices();
  useEffect(() => sync.start(), [sync]);
  useEffect(() => void datasetStore.refresh(), [datasetStore]);
  useRunWhenActive(
    useCallback(() => {
      void sync.syncNow();
      void datasetStore.refresh();
    }, [sync, datasetStore]),
  );
}

/** The app once its stored state is loaded. */
export function AppShell(): ReactNode {
  useBackgroundUpdates();
  useNativeAppearance();
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const scheme = isDark ? 'dark' : 'light';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colorsByScheme[scheme].page },
  };
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ToastHost>
        <NavigationContainer theme={navigationTheme}>
          <RootNavigator />
        </NavigationContainer>
      </ToastHost>
    </ColorSchemeContext>
  );
}
