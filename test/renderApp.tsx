import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from '../src/context/ServicesContext';
import { i18n } from '../src/i18n';
import { RootStack } from '../src/navigation/RootStack';

export const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// A real animation frame would update state outside `act`, so each file that imports this uses fake timers.
jest.useFakeTimers();

/** Renders `navigator` with the app's real providers on a device from `createSignedInDevice`. */
export function renderNavigator(device, navigator, containerProps) {
  return render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={{ ...device.services, ...device }}>
            <Provider store={device.store}>
              <NavigationContainer {...containerProps}>{navigator}</NavigationContainer>
            </Provider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
}

/** Renders a stack of only `routes`, opened at `initialRoute`. */
export function renderApp(device, routes, initialRoute) {
  return renderNavigator(
    device,
    <RootStack.Navigator screenOptions={{ headerShown: false }}>{routes}</RootStack.Navigator>,
    { initialState: { routes: [initialRoute] } },
  );
}
