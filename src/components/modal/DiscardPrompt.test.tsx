import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Button } from 'react-native';
import { createTestDevice } from '../../../test/createTestDevice';
import { renderApp } from '../../../test/renderApp';
import { RootStack } from '../../navigation/RootStack';
import { createRuntime } from '../../redux/createRuntime';
import { DiscardPrompt } from './DiscardPrompt';

const routes = (
  <>
    <RootStack.Screen name="Tabs">
      {({ navigation }) => (
        <Button title="Edit" onPress={() => navigation.navigate('ProfileEdit')} />
      )}
    </RootStack.Screen>
    <RootStack.Screen name="ProfileEdit">{() => <DiscardPrompt isDirty />}</RootStack.Screen>
  </>
);

const getTopNativeScreen = () => screen.UNSAFE_getAllByType('RNSScreen').at(-1);

/** react-native-screens cancels the iOS gesture on a screen with `preventNativeDismiss`, then emits this event. */
function swipeBack() {
  fireEvent(getTopNativeScreen(), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}

beforeEach(async () => {
  const device = createTestDevice();
  renderApp({ ...device, ...(await createRuntime(device.services)) }, routes, { name: 'Tabs' });
  await userEvent.press(screen.getByRole('button', { name: 'Edit' }));
});

it('tells the native screen to cancel the back gesture', () => {
  expect(getTopNativeScreen().props.preventNativeDismiss).toBe(true);
});

it('asks after a cancelled back gesture', () => {
  swipeBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('goes back after Discard', async () => {
  swipeBack();
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));
  // Opening, closing and the native dismissal each start their timer after a render.
  for (let step = 0; step < 4; step++) await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
