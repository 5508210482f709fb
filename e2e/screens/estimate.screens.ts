import { buildFreeDemoRecords, buildProDemoRecords } from '../../dev/demo';
import {
  buildProfileRecord,
  chooseCity,
  findInput,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  swipeLeft,
  test,
} from '../support/app';
import { captureScreen, emulateSafeArea, scrollToText } from '../support/capture';

test.beforeEach(({ page }) => emulateSafeArea(page));

test('empty account', async ({ page }) => {
  await openSignedInApp(page);
  await captureScreen(page, 'home-empty');
  await openTab(page, 'Estimates');
  await captureScreen(page, 'estimates-empty');
});

test('estimate form and result', async ({ page }) => {
  await openSignedInApp(page, { records: buildFreeDemoRecords() });
  await captureScreen(page, 'home', { isMain: true });
  await pressButton(page, 'New estimate');
  await captureScreen(page, 'estimate-form', { isMain: true });
  await pressButton(page, /^City:/);
  await findInput(page, 'Search cities').fill('San');
  await captureScreen(page, 'city-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'See my estimate');
  await captureScreen(page, 'estimate-result', { isMain: true });
  await scrollToText(page, 'How we got this');
  await captureScreen(page, 'estimate-result-method');
  await scrollToText(page, 'The same job elsewhere');
  await captureScreen(page, 'estimate-result-end', { isMain: true });
  await pressButton(page, 'Back');
  await findInput(page, 'Job title').fill('Qwzx');
  await pressButton(page, 'See my estimate');
  await captureScreen(page, 'estimate-form-unknown-title');
  await pressButton(page, 'Close');
  await captureScreen(page, 'discard-prompt');
});

test('estimate history', async ({ page }) => {
  await openSignedInApp(page, { records: buildProDemoRecords(), isPro: true });
  await setBehavior(page, 'network', 'offline');
  await captureScreen(page, 'home-offline');
  await setBehavior(page, 'network', 'online');
  await openTab(page, 'Estimates');
  await captureScreen(page, 'estimates', { isMain: true });
  await swipeLeft(page, 'Software Engineer');
  await captureScreen(page, 'estimates-swiped');
});

test('hourly pay', async ({ page }) => {
  await openSignedInApp(page, { records: [buildProfileRecord({ payPeriod: 'hour' })] });
  await pressButton(page, 'New estimate');
  await pressButton(page, /^Pay period/);
  await captureScreen(page, 'pay-period-picker');
  await pressButton(page, 'Per hour');
  await pressButton(page, 'See my estimate');
  await pressButton(page, 'Save estimate');
  await captureScreen(page, 'estimate-result-hourly', { isMain: true });
  await pressButton(page, 'Done');
  await captureScreen(page, 'home-hourly');
});

test('an approximate estimate without pay', async ({ page }) => {
  const profile = { title: 'Software Engineer', occupationCode: '15-1252', skills: ['Go'] };
  await openSignedInApp(page, { records: [buildProfileRecord({ ...profile, currentBase: null })] });
  await pressButton(page, 'New estimate');
  await chooseCity(page, 'Jakarta');
  await pressButton(page, 'See my estimate');
  await captureScreen(page, 'estimate-form-no-data');
  await chooseCity(page, 'Mumbai');
  await pressButton(page, 'See my estimate');
  await captureScreen(page, 'estimate-result-no-pay', { isMain: true });
  await scrollToText(page, 'How we got this');
  await captureScreen(page, 'estimate-result-approximate');
  await pressButton(page, 'Save estimate');
  await pressButton(page, 'Done');
  await captureScreen(page, 'home-no-score');
  await pressButton(page, /For your Pay IQ score/);
  await captureScreen(page, 'estimate-result-saved-no-pay');
});

test('pay without an exchange rate', async ({ page }) => {
  await openSignedInApp(page, { records: [buildProfileRecord({ currency: 'BWP' })] });
  await pressButton(page, 'New estimate');
  await pressButton(page, 'See my estimate');
  await scrollToText(page, 'Currency');
  await captureScreen(page, 'estimate-form-missing-rate');
});

test('profile', async ({ page }) => {
  await openSignedInApp(page, { records: [buildProfileRecord({ payPeriod: 'month' })] });
  await openTab(page, 'Settings');
  await pressButton(page, /^Profile/);
  await captureScreen(page, 'profile-edit');
  await pressButton(page, 'Add a skill');
  await findInput(page, 'Search skills').fill('tri');
  await captureScreen(page, 'skill-picker');
  await pressButton(page, 'Close');
  await findInput(page, 'Current base pay').fill('about 90');
  await pressButton(page, 'Save profile');
  await captureScreen(page, 'profile-invalid-pay');
});
