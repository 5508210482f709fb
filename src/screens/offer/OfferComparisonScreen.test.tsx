import { act, screen, userEvent } from '@testing-library/react-native';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { buildFixtureDataset, buildProfile } from '../../../test/factories';
import { berlin, buildOfferRecord, offerLocations } from '../../../test/offerFactories';
import { renderApp } from '../../../test/renderApp';
import { offerRoutes } from '../../navigation/routes/offerRoutes';
import { saveProfile } from '../../redux/profile';
import { saveRecord } from '../../redux/records/writeRecords';

async function openComparison(records) {
  const device = await createSignedInDevice({
    bundledDataset: buildFixtureDataset(offerLocations),
  });
  device.store.dispatch(saveProfile(buildProfile()));
  for (const { id, data } of records) device.store.dispatch(saveRecord('offer', id, data));
  await device.sync.syncNow();
  const offerIds = records.map(({ id }) => id);
  renderApp(device, offerRoutes, { name: 'OfferComparison', params: { offerIds } });
  await act(device.flushStorage);
}

const TAX_NOTE = /^Taxes and public services differ by country/;
const acme = buildOfferRecord('Acme');
const globex = buildOfferRecord('Globex', { base: '90000' });

it('returns to the updated comparison after an offer is edited from it', async () => {
  await openComparison([acme, globex]);
  await userEvent.press(screen.getByRole('button', { name: /^Globex/ }));
  await userEvent.paste(screen.getByLabelText('Base pay'), '125k');
  await userEvent.press(screen.getByRole('button', { name: 'Save offer' }));

  expect(await screen.findByText('Globex is worth $25,000 more a year')).toBeOnTheScreen();
});

it('names the offer that the free plan leaves out', async () => {
  await openComparison([acme, globex, buildOfferRecord('Initech')]);
  expect(screen.getByText(/^Initech is left out/)).toBeOnTheScreen();
});

it('shows one locked column for several locked offers', async () => {
  await openComparison([acme, globex, buildOfferRecord('Initech'), buildOfferRecord('Hooli')]);
  expect(screen.getByRole('button', { name: /locked/ })).toHaveAccessibleName(/^2 offers/);
});

it('warns about taxes for offers in different countries', async () => {
  await openComparison([acme, buildOfferRecord('Spree', { cityId: berlin.id })]);
  expect(screen.getByText(TAX_NOTE)).toBeOnTheScreen();
});

it('omits the tax warning for offers in one country', async () => {
  await openComparison([acme, globex]);
  expect(screen.queryByText(TAX_NOTE)).toBeNull();
});
