import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { AppState, StatusBar, useColorScheme } from 'react-native';
import { ToastHost } from '../components/ToastHost';
import { useServices } from '../context/ServicesContext';
import { ColorSchemeContext } from '../context/ThemeContext';
import { useAppSelector } from '../redux/hooks';
import { colorsByScheme } from '../theme';
import { RootNavigator } from './RootNavigator';

function useAutomaticSync(): void {
  const { sync } = useServices();
  useEffect(() => {
    const stopSync = sync.start();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') void sync.syncNow();
    });
    return () => {
      subscription.remove();
      stopSync();
    };
  }, [sync]);
}

/** Runs as an effect, so the first screen is drawn before any stored file is read. */
function useDatasetUpdates(): void {
  const { datasetStore } = useServices();
  useEffect(() => {
    void datasetStore.refresh();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') void datasetStore.refresh();
    });
    return () => subscription.remove();
  }, [datasetStore]);
}

/** The app once its stored state is loaded. */
export function AppShell(): ReactNode {
  useAutomaticSync();
  useDatasetUpdates();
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
      <NavigationContainer theme={navigationTheme}>
        <RootNavigator />
      </NavigationContainer>
      <ToastHost />
    </ColorSchemeContext>
  );
}
