import { buildFreeDemoRecords, buildProDemoRecords } from '../../dev/demo';
import { buildOfferRecord, jakarta, offerLocations } from '../../test/offerFactories';
import {
  buildProfileRecord,
  chooseCity,
  findButton,
  findInput,
  findText,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  test,
} from '../support/app';
import { captureScreen, emulateSafeArea, scrollToText } from '../support/capture';
import {
  buildLongOfferRecords,
  chooseOption,
  compareAllOffers,
  findColumns,
} from '../support/offers';

const scrollToTable = (page, company) =>
  findColumns(page, company)
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));

test.beforeEach(({ page }) => emulateSafeArea(page));

test('empty list and form', async ({ page }) => {
  await openSignedInApp(page);
  await openTab(page, 'Offers');
  await captureScreen(page, 'offers-empty');
  await pressButton(page, 'Add offer');
  await captureScreen(page, 'offer-form-empty');
  await pressButton(page, 'Save offer');
  await captureScreen(page, 'offer-form-required');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add my current job');
  await captureScreen(page, 'offer-form', { isMain: true });
  await pressButton(page, /: per year$/);
  await captureScreen(page, 'pay-period');
  await pressButton(page, 'Per hour');
  await findInput(page, 'Base pay').fill('50');
  await findText(page, '$104,000').waitFor();
  await captureScreen(page, 'offer-form-hourly');
  await findInput(page, 'Target bonus').fill('350');
  await chooseOption(page, 'Grant with vesting');
  await findInput(page, 'Total grant value').fill('120k');
  await chooseOption(page, 'Custom');
  await findInput(page, 'Year 1').fill('10');
  await pressButton(page, 'Add Meals');
  await pressButton(page, 'Save job');
  await scrollToText(page, 'Target bonus (optional)');
  await captureScreen(page, 'offer-form-errors');
  await scrollToText(page, 'Vesting schedule');
  await captureScreen(page, 'offer-form-vesting');
  await scrollToText(page, 'Perks');
  await captureScreen(page, 'offer-form-perks');
  await pressButton(page, 'Close');
  await captureScreen(page, 'offer-form-discard');
});

test('a dollar grant in a London offer', async ({ page }) => {
  await openSignedInApp(page, { records: buildProDemoRecords(), isPro: true });
  await openTab(page, 'Offers');
  await pressButton(page, 'Actions for Thames Pay');
  await pressButton(page, 'Edit');
  await findInput(page, 'Total grant value').fill('$120k');
  await scrollToText(page, 'Signing bonus (optional)');
  await captureScreen(page, 'offer-form-conversion');
});

test('free comparison', async ({ page, viewport }) => {
  await openSignedInApp(page, { records: buildFreeDemoRecords() });
  await openTab(page, 'Offers');
  await pressButton(page, 'Actions for Lakeshore Health');
  await captureScreen(page, 'offer-actions');
  await pressButton(page, 'Close');
  await compareAllOffers(page);
  await captureScreen(page, 'compare-free', { isMain: true });
  await scrollToTable(page, 'Lakeshore Health');
  await captureScreen(page, 'compare-free-table');
  await page.setViewportSize({ width: 320, height: 640 });
  await scrollToTable(page, 'Lakeshore Health');
  await captureScreen(page, 'compare-free-table-narrow');
  await page.setViewportSize(viewport);
  await pressButton(page, 'Back');
  await captureScreen(page, 'offers', { isMain: true });
});

test('deleting offers', async ({ page }) => {
  await openSignedInApp(page, { records: buildFreeDemoRecords() });
  await openTab(page, 'Offers');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Actions for Cedar Clinic');
  await pressButton(page, 'Delete');
  await findButton(page, 'Undo').waitFor();
  await captureScreen(page, 'offers-undo');
  await setBehavior(page, 'network', 'offline');
  await pressButton(page, 'Actions for Bayview Medical');
  await pressButton(page, 'Delete');
  await findText(page, 'Add one more to compare').waitFor();
  await captureScreen(page, 'offers-one-offline');
});

test('Pro comparison', async ({ page }) => {
  await openSignedInApp(page, { records: buildProDemoRecords(), isPro: true });
  await compareAllOffers(page);
  await captureScreen(page, 'compare-pro');
  await scrollToTable(page, 'Harbor Labs');
  await captureScreen(page, 'compare-pro-table');
  await scrollToText(page, 'What it would take to tie');
  await captureScreen(page, 'compare-years');
  await scrollToText(page, 'Year by year');
  await captureScreen(page, 'compare-years-table');
  await scrollToText(page, 'Base pay in the market');
  await captureScreen(page, 'compare-market');
});

test('ten offers with long names and IDR amounts', async ({ page }) => {
  const records = [buildProfileRecord({ cityId: jakarta.id }), ...buildLongOfferRecords()];
  await page.setViewportSize({ width: 320, height: 640 });
  await openSignedInApp(page, { records, isPro: true, dataset: offerLocations });
  await openTab(page, 'Offers');
  await captureScreen(page, 'offers-long');
  await compareAllOffers(page);
  await captureScreen(page, 'compare-long');
  await scrollToTable(page, 'PT .*');
  await captureScreen(page, 'compare-long-table');
});

test('unranked offer and cost of living', async ({ page }) => {
  const records = [buildOfferRecord('Acme'), buildOfferRecord('Tundra', { cityId: 'nome' })];
  await openSignedInApp(page, { records, dataset: offerLocations });
  await compareAllOffers(page);
  await captureScreen(page, 'compare-unranked');
  await chooseCity(page, 'Nome', 'Home city');
  await captureScreen(page, 'compare-home-without-prices');
  await pressButton(page, 'Back');
  await pressButton(page, 'Cost of living');
  await captureScreen(page, 'cost-of-living-empty');
  await chooseCity(page, 'Berlin', 'To city');
  await captureScreen(page, 'cost-of-living', { isMain: true });
  await chooseCity(page, 'Nome', 'To city');
  await captureScreen(page, 'cost-of-living-without-prices');
});

test('a tie, then offers deleted on another device', async ({ page }) => {
  const records = ['Acme', 'Globex', 'Initech', 'Hooli'].map(id => buildOfferRecord(id));
  const { client } = await openSignedInApp(page, { records });
  await compareAllOffers(page);
  await captureScreen(page, 'compare-tie');
  await setBehavior(page, 'network', 'offline');
  for (const { id } of records.slice(1)) {
    await client.put(`/sync/offer/${id}`, { data: null, updatedAt: new Date().toISOString() });
  }
  await setBehavior(page, 'network', 'online');
  await findText(page, 'Not enough offers').waitFor();
  await captureScreen(page, 'compare-deleted');
});
