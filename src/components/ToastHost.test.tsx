import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { WINDOW_METRICS } from '../../test/renderApp';
import { sizes } from '../theme';
import { FixedFooter } from './layout/FixedFooter';
import { ToastHost } from './ToastHost';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

function FooterScreen({ route }) {
  return (
    <FixedFooter>
      <Text>{route.name}</Text>
    </FixedFooter>
  );
}

function setFooterHeight(routeName, height) {
  fireEvent(screen.getByText(routeName), 'layout', { nativeEvent: { layout: { height } } });
}

function openScreen(routeName) {
  act(() => navigation.navigate(routeName));
}

function getToastInset() {
  let element = screen.getByTestId('toastAnimatedContainer');
  while (StyleSheet.flatten(element.props.style)?.overflow !== 'hidden') element = element.parent;
  return StyleSheet.flatten(element.props.style).marginBottom;
}

beforeEach(() => {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <ToastHost>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="List" component={FooterScreen} />
            <Stack.Screen name="Form" component={FooterScreen} />
            <Stack.Screen name="NoFooter">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ToastHost>
    </SafeAreaProvider>,
  );
  setFooterHeight('List', 175);
});

it('keeps toasts above the footer of the focused screen', () => {
  openScreen('Form');
  setFooterHeight('Form', 95);
  expect(getToastInset()).toBe(95);
});

it('returns to the footer of the previous screen after going back', () => {
  openScreen('Form');
  setFooterHeight('Form', 95);
  act(() => navigation.goBack());
  expect(getToastInset()).toBe(175);
});

it('keeps toasts above the tab bar on a screen without a footer', () => {
  openScreen('NoFooter');
  expect(getToastInset()).toBe(WINDOW_METRICS.insets.bottom + sizes.tabBar);
});
