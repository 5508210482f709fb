import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSignedInDevice } from '../../../../test/createTestDevice';
import { buildEstimate } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';
import { RootStack } from '../../../navigation/RootStack';
import { saveRecord } from '../../../redux/records/writeRecords';
import { SignOutDialog } from './SignOutDialog';

const route = (
  <RootStack.Screen name="Tabs">
    {() => <SignOutDialog isVisible onClose={jest.fn()} />}
  </RootStack.Screen>
);

async function pressConfirmButton() {
  fireEvent.press(screen.getByRole('button', { name: /sign out/i }));
  await act(() => jest.advanceTimersByTimeAsync(150));
}

it('erases no unsynced change on a double tap', async () => {
  const device = await createSignedInDevice();
  device.behaviors.network = 'offline';
  device.store.dispatch(saveRecord('estimate', 'a', buildEstimate()));
  renderApp(device, route, { name: 'Tabs' });

  await pressConfirmButton();
  await pressConfirmButton();

  expect(device.store.getState().account).not.toBeNull();
});
