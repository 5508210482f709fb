import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { ColorSchemeContext } from './src/context/ThemeContext';
import { i18n } from './src/i18n';
import { AppShell } from './src/navigation/AppShell';
import { RenderErrorBoundary } from './src/screens/startup/RenderErrorBoundary';
import { RuntimeLoader } from './src/screens/startup/RuntimeLoader';
import type { Services } from './src/services/types';

interface AppProps {
  services: Services;
  windowMetrics?: Metrics | null;
}

export function App({ services, windowMetrics = initialWindowMetrics }: AppProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={windowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ColorSchemeContext value={systemScheme}>
            <RuntimeLoader services={services}>
              <RenderErrorBoundary>
                <AppShell />
              </RenderErrorBoundary>
            </RuntimeLoader>
          </ColorSchemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
