import { buildFreeDemoRecords, buildProDemoRecords } from '../../dev/demo';
import { buildOfferRecord, jakarta, offerLocations } from '../../test/offerFactories';
import {
  buildProfileRecord,
  chooseCity,
  findInput,
  findText,
  openSignedInApp,
  openTab,
  pressButton,
  test,
} from '../support/app';
import { captureScreen, emulateSafeArea, scrollToText } from '../support/capture';
import { buildLongOfferRecords, chooseOption, compareAllOffers } from '../support/offers';

test.beforeEach(({ page }) => emulateSafeArea(page));

test('empty list and form', async ({ page }) => {
  await openSignedInApp(page);
  await openTab(page, 'Offers');
  await captureScreen(page, 'offers-empty');
  await pressButton(page, 'Add my current job');
  await captureScreen(page, 'offer-form', { isMain: true });
  await pressButton(page, /: per year$/);
  await captureScreen(page, 'pay-period');
  await pressButton(page, 'per hour');
  await findInput(page, 'Base pay').fill('50');
  await findText(page, '$104,000').waitFor();
  await captureScreen(page, 'offer-form-hourly');
  await findInput(page, 'Target bonus').fill('350');
  await chooseOption(page, 'Grant with vesting');
  await findInput(page, 'Total grant value').fill('120k');
  await chooseOption(page, 'Custom');
  await findInput(page, 'Year 1').fill('10');
  await pressButton(page, 'Add Meals');
  await pressButton(page, 'Save offer');
  await scrollToText(page, 'Target bonus (optional)');
  await captureScreen(page, 'offer-form-errors');
  await scrollToText(page, 'Perks');
  await captureScreen(page, 'offer-form-perks');
});

test('free comparison', async ({ page }) => {
  await openSignedInApp(page, { records: buildFreeDemoRecords() });
  await openTab(page, 'Offers');
  await pressButton(page, 'Actions for Lakeshore Health');
  await captureScreen(page, 'offer-actions');
  await pressButton(page, 'Close');
  await compareAllOffers(page);
  await captureScreen(page, 'compare-free', { isMain: true });
  await pressButton(page, 'Back');
  await captureScreen(page, 'offers', { isMain: true });
});

test('Pro comparison', async ({ page }) => {
  await openSignedInApp(page, { records: buildProDemoRecords(), isPro: true });
  await compareAllOffers(page);
  await captureScreen(page, 'compare-pro');
  await scrollToText(page, 'What it would take to tie');
  await captureScreen(page, 'compare-years');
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
  await scrollToText(page, 'Perks');
  await captureScreen(page, 'compare-long-table');
});

test('unranked offer and cost of living', async ({ page }) => {
  const records = [buildOfferRecord('Acme'), buildOfferRecord('Tundra', { cityId: 'nome' })];
  await openSignedInApp(page, { records, dataset: offerLocations });
  await compareAllOffers(page);
  await captureScreen(page, 'compare-unranked');
  await pressButton(page, 'Back');
  await pressButton(page, 'Cost of living');
  await captureScreen(page, 'cost-of-living-empty');
  await chooseCity(page, 'Berlin', 'To city');
  await captureScreen(page, 'cost-of-living', { isMain: true });
});
