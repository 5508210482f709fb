import { buildEstimate } from '../test/factories';
import { berlin, buildOfferRecord, jakarta, newYork, offerLocations } from '../test/offerFactories';
import {
  buildProfileRecord,
  chooseCity,
  expect,
  findButton,
  findInput,
  findText,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  swipeLeft,
  test,
} from './support/app';
import {
  buildLongOfferRecords,
  chooseOption,
  compareAllOffers,
  findColumns,
} from './support/offers';

async function openOffers(page, options = {}) {
  const account = await openSignedInApp(page, { dataset: offerLocations, ...options });
  await openTab(page, 'Offers');
  return account;
}

async function startOffer(page, { city = 'Chicago', base = '100k' } = {}) {
  await pressButton(page, 'Add offer');
  await findInput(page, 'Company').fill('Acme');
  await chooseCity(page, city);
  await findInput(page, 'Base pay').fill(base);
}

async function saveOffer(page, buttonName = 'Save offer') {
  await pressButton(page, buttonName);
  await expect(findButton(page, buttonName)).toHaveCount(0);
}

const selectOffer = (page, company) =>
  page.getByRole('checkbox', { name: `Select ${company}` }).click();

test('100k, a 10% bonus, 20k equity and a 5k perk total 135,000 @check-07', async ({ page }) => {
  await openOffers(page);
  await startOffer(page);
  await findInput(page, 'Target bonus').fill('10');
  await findInput(page, 'Yearly equity').fill('20k');
  await pressButton(page, 'Add Health insurance');
  await findInput(page, 'Perk 1 yearly value').fill('5k');
  await expect(findText(page, '$135,000')).toBeVisible();

  await saveOffer(page);
  await expect(findText(page, '1 saved offer')).toBeVisible();
  await expect(findText(page, '$135,000')).toBeVisible();
});

test('125,000 at index 125 is 100,000 at index 100 @check-08', async ({ page }) => {
  const records = [
    buildOfferRecord('Hudson', { cityId: newYork.id, base: '125000' }),
    buildOfferRecord('Lakeshore', { base: '115000' }),
  ];
  await openOffers(page, { records });
  await selectOffer(page, 'Hudson');
  await expect(findButton(page, 'Compare')).toBeDisabled();
  await selectOffer(page, 'Lakeshore');
  await pressButton(page, 'Compare 2 offers');

  await expect(findColumns(page, 'Hudson').first()).toHaveAccessibleName(
    /Total \$125,000, Price level 125, At home prices \$100,000, Rank 2$/,
  );
  await expect(findText(page, 'Lakeshore is worth $15,000 more a year')).toBeVisible();
  await expect(findText(page, 'After cost of living, before tax')).toBeVisible();
  await expect(findText(page, '$143,750')).toBeVisible();
});

test('a free user’s third column is locked and shows Pro @check-09', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 900 });
  const records = [
    buildOfferRecord('First'),
    buildOfferRecord('Second', { base: '90000' }),
    buildOfferRecord('Third', { base: '777000' }),
  ];
  await openOffers(page, { records });
  for (const { id } of records) await selectOffer(page, id);
  await pressButton(page, 'Compare 2 offers');

  const lockedColumn = findButton(page, 'Third is locked. Unlock with Pro');
  await expect(lockedColumn.getByText('Pro')).toBeInViewport({ ratio: 1 });
  await expect(findText(page, 'First is worth $10,000 more a year')).toBeVisible();
  expect(await page.locator('body').ariaSnapshot()).not.toContain('777');
  await lockedColumn.click();
  await expect(findText(page, 'Worthdial Pro')).toBeVisible();
});

test('another home city changes the currency of the comparison', async ({ page }) => {
  const records = [
    buildOfferRecord('Spree', { cityId: berlin.id, currency: 'EUR', base: '90000' }),
    buildOfferRecord('Lakeshore'),
  ];
  await openOffers(page, { records });
  await compareAllOffers(page);
  await expect(findColumns(page, 'Spree').first()).toContainText('$128,571');
  await expect(findText(page, 'Exchange rates from 30 Dec 2026')).toBeVisible();
  await expect(findText(page, /^Berlin: prices are for the wider region/)).toBeVisible();

  await chooseCity(page, 'Berlin', 'Home city');
  await expect(findText(page, 'Spree is worth €20,000 more a year')).toBeVisible();
});

test('KRW 65,000,000 is the same in form, list and comparison', async ({ page }) => {
  await openOffers(page, { records: [buildOfferRecord('Lakeshore')] });
  await startOffer(page, { city: 'Seoul', base: '65,000,000' });
  await expect(findText(page, '₩65,000,000')).toBeVisible();
  await saveOffer(page);
  await expect(findText(page, '₩65,000,000')).toBeVisible();
  await compareAllOffers(page);
  await expect(findColumns(page, 'Acme').first()).toHaveAccessibleName(/Total ₩65,000,000,/);
});

test('values out of range get messages and stay typed until corrected', async ({ page }) => {
  await openOffers(page);
  await startOffer(page, { base: '100000001' });
  await findInput(page, 'Target bonus').fill('301');
  await pressButton(page, 'Save offer');
  await expect(findText(page, 'Enter at most $100,000,000 a year.')).toBeVisible();
  await expect(findText(page, 'Enter a percentage from 0 to 300.')).toBeVisible();

  await chooseOption(page, 'Fixed amount');
  await chooseOption(page, 'Percent of base');
  await expect(findInput(page, 'Target bonus')).toHaveValue('301');
  await findInput(page, 'Base pay').fill('100k');
  await chooseOption(page, 'Fixed amount');
  await expect(findInput(page, 'Yearly bonus')).toHaveValue('');
  await expect(findText(page, 'Check the marked fields.')).toHaveCount(0);
  await saveOffer(page);
});

test('a custom grant and a signing bonus show in years 1 to 4', async ({ page }) => {
  await openOffers(page, { records: [buildOfferRecord('Lakeshore')] });
  await startOffer(page);
  await findInput(page, 'Signing bonus').fill('5k');
  await chooseOption(page, 'Grant with vesting');
  await findInput(page, 'Total grant value').fill('100k');
  await chooseOption(page, 'Custom');
  await findInput(page, 'Year 1').fill('40');
  await pressButton(page, 'Save offer');
  await expect(findText(page, 'The years add up to 115%. Make that 100%.')).toBeVisible();
  await findInput(page, 'Year 4').fill('10');
  await expect(findText(page, /^The years add up to/)).toHaveCount(0);
  await saveOffer(page);

  await compareAllOffers(page);
  await expect(findColumns(page, 'Acme').first()).toHaveAccessibleName(/Equity \$25,000/);
  await expect(findColumns(page, 'Acme').last()).toHaveAccessibleName(
    /Year 1 \$145,000, Year 2 \$125,000, Year 3 \$125,000, Year 4 \$110,000, 4-year total \$505,000/,
  );
});

test('the current job, added offline, is placed in the market and then synced', async ({
  page,
}) => {
  const records = [buildOfferRecord('Acme'), { type: 'estimate', id: 'a', data: buildEstimate() }];
  const { listServerRecords } = await openOffers(page, { records });
  await setBehavior(page, 'network', 'offline');
  await pressButton(page, 'Add my current job');
  await saveOffer(page, 'Save job');
  await compareAllOffers(page);
  await expect(findText(page, /^Pay IQ 42 against your estimate/)).toBeVisible();

  await setBehavior(page, 'network', 'online');
  await expect
    .poll(async () => (await listServerRecords('offer')).map(record => record.data))
    .toContainEqual(expect.objectContaining({ base: '93600', isCurrentJob: true }));
});

test('editing a duplicate leaves the original unchanged', async ({ page }) => {
  await openOffers(page, { records: [buildOfferRecord('Acme')] });
  await pressButton(page, 'Actions for Acme');
  await pressButton(page, 'Duplicate');
  await pressButton(page, 'Actions for Acme (copy)');
  await pressButton(page, 'Edit');
  await findInput(page, 'Base pay').fill('120k');
  await saveOffer(page);

  await expect(findText(page, '$120,000')).toBeVisible();
  await expect(findText(page, '$100,000')).toBeVisible();
});

test('Undo restores a deleted offer', async ({ page }) => {
  await openOffers(page, { records: [buildOfferRecord('Acme')] });
  await swipeLeft(page, 'Acme');
  await pressButton(page, 'Delete Acme');
  await expect(findText(page, 'No offers yet')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(findText(page, '1 saved offer')).toBeVisible();
});

test('ten offers in IDR show every amount in full at 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const records = [buildProfileRecord({ cityId: jakarta.id }), ...buildLongOfferRecords()];
  await openOffers(page, { records, isPro: true });
  await compareAllOffers(page);
  await expect(findColumns(page, 'PT .*')).toHaveCount(20);

  const clippedTexts = await findText(page, /^Rp\s[\d,]+$/).evaluateAll(elements =>
    elements
      .filter(element => element.scrollWidth > element.clientWidth || element.clientHeight > 30)
      .map(element => element.textContent),
  );
  expect(clippedTexts).toEqual([]);
});

test('the cost-of-living tool gives both currencies and swaps', async ({ page }) => {
  await openOffers(page);
  await pressButton(page, 'Cost of living');
  await findInput(page, 'Amount').fill('100k');
  await chooseCity(page, 'Berlin', 'To city');
  await expect(findText(page, '€70,000')).toBeVisible();
  await expect(findText(page, '$77,000 at the 30 Dec 2026 rate')).toBeVisible();
  await expect(findText(page, 'Country-level figure')).toBeVisible();
  await expect(findText(page, 'Fixture parities, 2025')).toBeVisible();

  await pressButton(page, 'Swap cities');
  await expect(findText(page, '$100,000')).toBeVisible();
});

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('72.500,50 with a bonus of 7,5 is saved as typed', async ({ page }) => {
    const { listServerRecords } = await openOffers(page);
    await startOffer(page, { city: 'Berlin', base: '72.500,50' });
    await findInput(page, 'Target bonus').fill('7,5');
    await saveOffer(page);

    await expect
      .poll(() => listServerRecords('offer'))
      .toMatchObject([{ data: { currency: 'EUR', base: '72500.5', bonusValue: '7.5' } }]);
  });
});
