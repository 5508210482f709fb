import { getLocalMonth } from '../src/domain/dates';
import { buildEstimate, buildFixtureDataset } from '../test/factories';
import {
  chooseCity,
  createEmail,
  expect,
  findButton,
  findInput,
  findText,
  openApp,
  openSecondDevice,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  signIn,
  swipeLeft,
  test,
  buildProfileRecord,
} from './support/app';

async function runEstimate(page) {
  await pressButton(page, 'New estimate');
  await pressButton(page, 'See my estimate');
}

const findGauge = page => page.getByRole('img', { name: /^Pay IQ \d+ of 100$/ });

test('a new account has the empty Home and a full quota @check-01', async ({ page }) => {
  await openApp(page);
  await signIn(page, createEmail());
  await findInput(page, 'Job title').fill('Registered Nurse');
  await pressButton(page, 'Continue');
  await chooseCity(page, 'Chicago');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish');

  await expect(findText(page, 'Run your first estimate')).toBeVisible();
  await expect(findText(page, '3/3 estimates left')).toBeVisible();
});

test('submitting with no quota opens the Paywall and saves nothing @check-02', async ({ page }) => {
  const data = { month: getLocalMonth(new Date()) };
  const records = ['a', 'b', 'c'].map(id => ({ type: 'estimateUsage' as const, id, data }));
  await openSignedInApp(page, { records });
  await runEstimate(page);

  await expect(findText(page, /You’ve used your 3 free estimates/)).toBeVisible();
  await page.reload();
  await expect(findText(page, 'Run your first estimate')).toBeVisible();
});

test('110,000 against 80k, 100k, 120k and 150k scores 62 and is fair @check-03', async ({
  page,
}) => {
  await openSignedInApp(page, {
    dataset: buildFixtureDataset(),
    records: [buildProfileRecord({ currentBase: '110000' })],
  });
  await runEstimate(page);

  await expect(findGauge(page)).toHaveAccessibleName('Pay IQ 62 of 100');
  await expect(findText(page, 'Fairly paid')).toBeVisible();
});

test('skills worth 20% raise the percentiles by 15% @check-04', async ({ page }) => {
  await openSignedInApp(page, {
    dataset: buildFixtureDataset(),
    records: [buildProfileRecord({ skills: ['Triage', 'Dialysis'] })],
  });
  await runEstimate(page);

  await expect(page.getByRole('img', { name: /^25th percentile/ })).toHaveAccessibleName(
    /25th percentile \$92,000, median \$115,000, 75th percentile \$138,000, 90th percentile \$172,500/,
  );
});

test('an RN in Chicago paid by the hour gets a score offline', async ({ page }) => {
  await openSignedInApp(page);
  await page.context().setOffline(true);
  await pressButton(page, 'New estimate');
  await findInput(page, 'Job title').fill('RN');
  await findInput(page, 'Current base pay').fill('45');
  await pressButton(page, 'Pay period: per year');
  await pressButton(page, 'Per hour');
  await pressButton(page, 'See my estimate');

  await expect(findText(page, 'Registered Nurses')).toBeVisible();
  await expect(findText(page, 'You · $45')).toBeVisible();
  await expect(findGauge(page)).toBeVisible();
});

test('45 an hour is stored as 93,600 a year, and stays hourly up to the script', async ({
  page,
}) => {
  const { listServerRecords } = await openSignedInApp(page, { dataset: buildFixtureDataset() });
  await openTab(page, 'Settings');
  await pressButton(page, /^Profile/);
  await findInput(page, 'Current base pay').fill('45');
  await pressButton(page, 'Pay period: per year');
  await pressButton(page, 'Per hour');
  await pressButton(page, 'Save profile');
  await expect
    .poll(async () => (await listServerRecords('profile'))[0].data)
    .toMatchObject({ currentBase: '93600', payPeriod: 'hour' });

  await openTab(page, 'Home');
  await runEstimate(page);
  await expect(findText(page, 'You · $45')).toBeVisible();
  await pressButton(page, /^Negotiation script/);
  await expect(findText(page, /raise on \$45/)).toBeVisible();
  await pressButton(page, 'Write my script');
  await expect(findText(page, /base salary of \$57\.70 an hour/)).toBeVisible();
});

test('an estimate saved offline survives a restart and reaches a second device', async ({
  page,
  browser,
}) => {
  const { email, listServerRecords } = await openSignedInApp(page);
  await setBehavior(page, 'network', 'offline');
  await runEstimate(page);
  await pressButton(page, 'Save estimate');
  await pressButton(page, 'Done');
  await page.reload();
  await expect(findText(page, 'Your Pay IQ')).toBeVisible();

  await setBehavior(page, 'network', 'online');
  await expect.poll(() => listServerRecords('estimateUsage')).toHaveLength(1);
  const secondDevice = await openSecondDevice(browser, email);
  await expect(findText(secondDevice, 'Your Pay IQ')).toBeVisible();
  await expect(findText(secondDevice, '2/3 estimates left')).toBeVisible();
  await secondDevice.context().close();
});

test('going back from a saved result skips its edited form', async ({ page }) => {
  await openSignedInApp(page);
  await pressButton(page, 'New estimate');
  await findInput(page, 'Current base pay').fill('99k');
  await pressButton(page, 'See my estimate');
  await pressButton(page, 'Save estimate');
  await pressButton(page, 'Back');

  await expect(findText(page, 'Your Pay IQ')).toBeVisible();
});

test('an unknown title gives no estimate', async ({ page }) => {
  await openSignedInApp(page);
  await pressButton(page, 'New estimate');
  await findInput(page, 'Job title').fill('Qwzx');
  await pressButton(page, 'See my estimate');

  await expect(findText(page, /^Not enough data for this title\. /)).toBeVisible();
  await expect(findButton(page, 'Save estimate')).toHaveCount(0);
});

test('Undo restores an estimate that was deleted by a swipe', async ({ page }) => {
  await openSignedInApp(page, {
    records: [{ type: 'estimate', id: 'a', data: buildEstimate({ title: 'Charge Nurse' }) }],
  });
  await openTab(page, 'Estimates');
  await swipeLeft(page, 'Charge Nurse');
  await pressButton(page, 'Delete Charge Nurse');
  await expect(findText(page, 'No saved estimates')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(findText(page, '1 saved estimate')).toBeVisible();
});

test('closing an edited form asks before discarding it', async ({ page }) => {
  await openSignedInApp(page);
  await pressButton(page, 'New estimate');
  await findInput(page, 'Job title').fill('Pharmacist');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(findInput(page, 'Job title')).toHaveValue('Pharmacist');

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await expect(findText(page, 'Run your first estimate')).toBeVisible();
});
