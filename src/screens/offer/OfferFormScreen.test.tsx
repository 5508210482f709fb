import { act, screen, userEvent } from '@testing-library/react-native';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { buildFixtureDataset } from '../../../test/factories';
import { berlin, buildOffer, offerLocations } from '../../../test/offerFactories';
import { renderApp } from '../../../test/renderApp';
import { offerRoutes } from '../../navigation/routes/offerRoutes';
import { saveRecord } from '../../redux/records/writeRecords';

async function openEuroOffer() {
  const device = await createSignedInDevice({
    bundledDataset: buildFixtureDataset(offerLocations),
  });
  const offer = buildOffer({ cityId: berlin.id, currency: 'EUR' });
  device.store.dispatch(saveRecord('offer', 'a', offer));
  await device.sync.syncNow();
  renderApp(device, offerRoutes, { name: 'OfferForm', params: { offerId: 'a' } });
  await act(device.flushStorage);
}

it('converts a dollar amount in a euro offer on request', async () => {
  await openEuroOffer();
  await userEvent.paste(screen.getByLabelText('Yearly equity'), '$25k');
  await userEvent.press(screen.getByRole('button', { name: 'Convert' }));
  expect(screen.getByLabelText('Yearly equity')).toHaveDisplayValue('22,730');
});

it('asks for the company’s name when it is blank', async () => {
  await openEuroOffer();
  await userEvent.paste(screen.getByLabelText('Company'), ' ');
  expect(await screen.findByText('Enter the company’s name.')).toBeOnTheScreen();
});
