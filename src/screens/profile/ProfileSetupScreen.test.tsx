import { screen, userEvent } from '@testing-library/react-native';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { renderApp } from '../../../test/renderApp';
import { RootStack } from '../../navigation/RootStack';
import { ProfileSetupScreen } from './ProfileSetupScreen';

const pressButton = name => userEvent.press(screen.getByRole('button', { name }));

beforeEach(async () => {
  const route = <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />;
  renderApp(await createSignedInDevice(), route, { name: 'ProfileSetup' });
});

test('stays on a step whose field is invalid', async () => {
  await pressButton('Continue');

  expect(await screen.findByText('Enter a title of 2 to 80 characters.')).toBeVisible();
  expect(screen.queryByText('Step 2 of 3')).toBeNull();
});

test('going back keeps the values of the previous step', async () => {
  await userEvent.paste(screen.getByLabelText('Job title'), 'Registered Nurse');
  await pressButton('Continue');
  await screen.findByText('Step 2 of 3');

  await pressButton('Back');

  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Registered Nurse');
});
