import { screen, userEvent } from '@testing-library/react-native';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { buildProfile } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { estimateRoutes } from '../../navigation/routes/estimateRoutes';
import { saveProfile } from '../../redux/profile';

const pressButton = name => userEvent.press(screen.getByRole('button', { name }));

async function openForm(profileOverrides) {
  const device = await createSignedInDevice();
  device.store.dispatch(saveProfile(buildProfile(profileOverrides)));
  renderApp(device, estimateRoutes, { name: 'EstimateForm' });
}

test.each([
  ['hour', '45'],
  ['month', '7,800'],
  [undefined, '93,600'],
])('a profile with the pay period %s opens with a pay of %s', async (payPeriod, expectedText) => {
  await openForm({ currentBase: '93600', payPeriod });

  expect(screen.getByLabelText('Current base pay')).toHaveDisplayValue(expectedText);
});

test('monthly pay gives a monthly result', async () => {
  await openForm({ payPeriod: 'month' });

  await pressButton('See my estimate');

  expect(await screen.findByText('median a month')).toBeVisible();
});

test('a failure disappears when the title matches an occupation', async () => {
  await openForm({ title: 'Qwzx', occupationCode: null });
  await pressButton('See my estimate');
  await screen.findByText(/Try a more common name/);

  await userEvent.paste(screen.getByLabelText('Job title'), 'Pharmacist');

  expect(screen.queryByText(/Try a more common name/)).toBeNull();
});

test('a city in a country without wage data names the country', async () => {
  await openForm({ cityId: 'idn-jakarta' });

  await pressButton('See my estimate');

  expect(await screen.findByText(/no pay figures for Indonesia/)).toBeVisible();
});

test('a saved result without a score leads to a new estimate', async () => {
  await openForm({ currentBase: null });
  await pressButton('See my estimate');
  await pressButton('Save estimate');

  await pressButton('New estimate');

  expect(await screen.findByLabelText('Current base pay')).toBeVisible();
});
