import { screen, userEvent } from '@testing-library/react-native';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { buildEstimate, buildProfile } from '../../../test/factories';
import { buildOffer } from '../../../test/offerFactories';
import { renderApp } from '../../../test/renderApp';
import { negotiationRoutes } from '../../navigation/routes/negotiationRoutes';
import { offerRoutes } from '../../navigation/routes/offerRoutes';
import { saveProfile } from '../../redux/profile';
import { saveRecord } from '../../redux/records/writeRecords';

async function openForm(estimate, offer) {
  const device = await createSignedInDevice();
  device.store.dispatch(saveProfile(buildProfile()));
  device.store.dispatch(saveRecord('estimate', 'estimate-1', estimate));
  device.store.dispatch(saveRecord('offer', 'offer-1', offer));
  const routes = (
    <>
      {negotiationRoutes}
      {offerRoutes}
    </>
  );
  renderApp(device, routes, { name: 'ScriptForm', params: { offerId: 'offer-1' } });
}

test.each([
  ['120000', /At the 75th percentile/],
  ['120400', /Near the 75th percentile/],
])('an anchor of 120,000 against a P75 of %s reads %s', async (p75, expectedText) => {
  await openForm(buildEstimate({ p75 }), buildOffer());

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('an offer without an exchange rate leads to its form', async () => {
  await openForm(buildEstimate(), buildOffer({ currency: 'BWP' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Edit offer' }));

  expect(await screen.findByLabelText('Company')).toHaveDisplayValue('Lakeshore Health');
});

test('an offer above another city’s P75 is not called top quarter in its own market', async () => {
  await openForm(buildEstimate(), buildOffer({ cityId: 'usa-ca-san-francisco', base: '130000' }));

  await userEvent.press(await screen.findByRole('button', { name: /^Market figures/ }));
  await userEvent.press(await screen.findByText('Registered Nurse · Chicago'));

  expect(await screen.findByText(/would be in the top quarter in Chicago/)).toBeVisible();
  expect(screen.queryByText(/the market’s top quarter/)).toBeNull();
});
