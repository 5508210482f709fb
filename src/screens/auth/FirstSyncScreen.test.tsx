import { screen, userEvent } from '@testing-library/react-native';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { buildErrorResponse } from '../../../test/httpStub';
import { renderApp } from '../../../test/renderApp';
import { RootStack } from '../../navigation/RootStack';
import { FirstSyncScreen } from './FirstSyncScreen';
import { SignInScreen } from './SignInScreen';

const routes = (
  <>
    <RootStack.Screen name="FirstSync" component={FirstSyncScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
  </>
);

it('leads to sign-in when the session has expired', async () => {
  const device = await createSignedInDevice();
  device.handlers['GET /sync'] = () => buildErrorResponse(401, 'session_expired');
  await device.sync.syncNow();
  await renderApp(device, routes, { name: 'FirstSync' });

  await userEvent.press(screen.getByRole('button', { name: 'Sign in again' }));

  expect(screen.getByDisplayValue('a@example.com')).toBeOnTheScreen();
});
