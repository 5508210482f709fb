import { buildFreeDemoRecords } from '../../dev/demo';
import type { SeedRecord } from '../../dev/devServerClient';
import { buildOfferRecord } from '../../test/offerFactories';
import { exhaustAiQuota, setAiBehavior } from '../support/ai';
import {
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
import { buildEstimateRecord, chooseFromSheet, openEstimate } from '../support/negotiation';
import { chooseOption } from '../support/offers';

test.beforeEach(({ page }) => emulateSafeArea(page));

/** Reconnecting makes the app pull the deletions. */
async function deleteOnServer(page, client, records: SeedRecord[]) {
  await setBehavior(page, 'network', 'offline');
  for (const { type, id } of records) {
    await client.put(`/sync/${type}/${id}`, { data: null, updatedAt: new Date().toISOString() });
  }
  await setBehavior(page, 'network', 'online');
}

test('script form', async ({ page }) => {
  const { email } = await openEstimate(page, { records: buildFreeDemoRecords() });
  await captureScreen(page, 'negotiation-estimate');
  await pressButton(page, /^Negotiation script/);
  await captureScreen(page, 'script-form', { isMain: true });
  await pressButton(page, /^Achievements:/);
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'script-achievements');
  await pressButton(page, 'Close');
  await setAiBehavior(email, { behavior: 'hang' });
  await pressButton(page, 'Write my script');
  await captureScreen(page, 'script-drafting');
  await pressButton(page, 'Cancel');
  await setAiBehavior(email, { behavior: 'fail' });
  await pressButton(page, 'Write my script');
  await findButton(page, 'Retry').waitFor();
  await scrollToText(page, 'Behind your number');
  await captureScreen(page, 'script-failed');
  await pressButton(page, /^I’m negotiating:/);
  await captureScreen(page, 'script-offer-picker');
});

test('an offer in another city', async ({ page }) => {
  await openEstimate(page, { records: buildFreeDemoRecords() });
  await pressButton(page, /^Negotiation script/);
  await chooseFromSheet(page, 'I’m negotiating', 'Bayview');
  await captureScreen(page, 'script-no-estimate', { isMain: true });
  await chooseFromSheet(page, 'Market figures', 'Chicago');
  await findButton(page, 'Edit the amount to ask for').scrollIntoViewIfNeeded();
  await captureScreen(page, 'script-other-city', { isMain: true });
});

test('script', async ({ page }) => {
  await openEstimate(page, { records: [buildEstimateRecord(), buildOfferRecord('Acme')] });
  await pressButton(page, /^Negotiation script/);
  await pressButton(page, 'Write my script');
  await findButton(page, 'Save script').waitFor();
  await captureScreen(page, 'script', { isMain: true });
  await pressButton(page, 'Edit “Opener”');
  await captureScreen(page, 'script-editing');
  await pressButton(page, 'Edit “Close”');
  await findInput(page, 'Close').fill('If we can reach $120,000, I’m ready to sign this week.');
  await pressButton(page, 'Edit the amount to ask for');
  await findInput(page, 'Base pay to ask for').fill('125k');
  await pressButton(page, 'Use this number');
  await findButton(page, 'Update my script').waitFor();
  await captureScreen(page, 'script-mentions');
  await pressButton(page, 'Update my script');
  await pressButton(page, 'Back');
  await captureScreen(page, 'script-unsaved');
});

test('hourly raise', async ({ page }) => {
  const estimate = buildEstimateRecord({ currentBase: '93600', payPeriod: 'hour' });
  await openEstimate(page, { records: [estimate] });
  await pressButton(page, /^Negotiation script/);
  await pressButton(page, 'Write my script');
  await findButton(page, 'Save script').waitFor();
  await captureScreen(page, 'script-hourly');
  await pressButton(page, 'Edit the amount to ask for');
  await captureScreen(page, 'script-anchor-hourly');
});

test('saved scripts and plans', async ({ page }) => {
  await openSignedInApp(page, { records: buildFreeDemoRecords() });
  await openTab(page, 'Estimates');
  await chooseOption(page, 'Scripts');
  await captureScreen(page, 'scripts');
  await pressButton(page, /^Pay raise/);
  await pressButton(page, 'Edit the amount to ask for');
  await findInput(page, 'Raise').fill('12');
  await captureScreen(page, 'script-anchor');
  await pressButton(page, 'Use this number');
  await pressButton(page, 'Back');
  await chooseOption(page, 'Plans');
  await captureScreen(page, 'plans');
  await pressButton(page, /^Senior Registered Nurse/);
  await captureScreen(page, 'guidance-saved', { isMain: true });
  await pressButton(page, 'Delete');
  await captureScreen(page, 'plans-empty');
});

test('a script deleted on another device', async ({ page }) => {
  const records = buildFreeDemoRecords();
  const { client } = await openSignedInApp(page, { records });
  await openTab(page, 'Estimates');
  await chooseOption(page, 'Scripts');
  await pressButton(page, /^Pay raise/);
  await deleteOnServer(
    page,
    client,
    records.filter(({ type }) => type === 'script'),
  );
  await findText(page, 'This script was deleted').waitFor();
  await captureScreen(page, 'script-deleted');
  await pressButton(page, 'Back');
  await captureScreen(page, 'scripts-empty');
});

test('a plan and its estimate deleted on another device', async ({ page }) => {
  const records = buildFreeDemoRecords();
  const { client } = await openSignedInApp(page, { records });
  await pressButton(page, /^Next tier/);
  await deleteOnServer(
    page,
    client,
    records.filter(({ type }) => type === 'guidance' || type === 'estimate'),
  );
  await findText(page, 'This guidance was deleted').waitFor();
  await captureScreen(page, 'guidance-deleted');
});

test('an offer without an exchange rate', async ({ page }) => {
  const offer = buildOfferRecord('Acme', { currency: 'BWP', base: '1400000' });
  await openEstimate(page, { records: [buildEstimateRecord(), offer] });
  await pressButton(page, /^Negotiation script/);
  await captureScreen(page, 'script-missing-rate', { isMain: true });
});

test('guidance draft', async ({ page }) => {
  const records = [buildEstimateRecord({ currentBase: '140000' })];
  const { email } = await openEstimate(page, { records });
  await pressButton(page, /^Career guidance/);
  await captureScreen(page, 'guidance-already-above');
  await setAiBehavior(email, { behavior: 'hang' });
  await pressButton(page, 'Suggest my steps');
  await captureScreen(page, 'guidance-drafting');
  await pressButton(page, 'Cancel');
  await setAiBehavior(email);
  await pressButton(page, 'Suggest my steps');
  await findButton(page, 'Save plan').waitFor();
  await captureScreen(page, 'guidance-draft');
});

test('guidance without data', async ({ page }) => {
  await openEstimate(page, { records: [buildEstimateRecord({ occupationCode: '99-9999' })] });
  await pressButton(page, /^Career guidance/);
  await captureScreen(page, 'guidance-no-data');
});

test('guidance states', async ({ page }) => {
  const account = await openEstimate(page);
  await pressButton(page, /^Career guidance/);
  await setAiBehavior(account.email, { behavior: 'fail' });
  await pressButton(page, 'Suggest my steps');
  await findButton(page, 'Retry').waitFor();
  await captureScreen(page, 'guidance-failed');
  await exhaustAiQuota(account);
  await pressButton(page, 'Retry');
  await pressButton(page, 'Close');
  await captureScreen(page, 'guidance-quota');
  await setBehavior(page, 'network', 'offline');
  await scrollToText(page, 'Related jobs that pay more');
  await captureScreen(page, 'guidance-offline');
});

test('long names and IDR amounts', async ({ page }) => {
  const company = 'PT Teknologi Nusantara Digital Internasional Sejahtera Abadi Tbk';
  const offer = buildOfferRecord('offer-1', { company, currency: 'IDR', base: '2950400000' });
  await page.setViewportSize({ width: 320, height: 640 });
  await openEstimate(page, { records: [buildEstimateRecord(), offer] });
  await pressButton(page, /^Negotiation script/);
  await captureScreen(page, 'script-long');
});
