import { seedAccount } from '../dev/devServerClient';
import { getLocalMonth } from '../src/domain/dates';
import { buildEstimate } from '../test/factories';
import {
  buildProfileRecord,
  createEmail,
  expect,
  findButton,
  findInput,
  findText,
  getApiUrl,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  signIn,
  test,
} from './support/app';
import {
  buyProFromHome,
  deleteAccount,
  findAdBanner,
  returnToForeground,
  setClockPastExpiry,
  signOut,
} from './support/account';

test('a purchase removes ads and unlocks advanced templates @check-11', async ({ page }) => {
  await openSignedInApp(page);
  await expect(findAdBanner(page)).toBeVisible();
  await openTab(page, 'Resumes');
  await pressButton(page, 'New resume');
  await page.getByRole('radio', { name: 'Modern, needs Pro' }).click();
  await pressButton(page, 'Unlock Modern');
  await pressButton(page, 'Continue with Annual');

  await expect(findButton(page, 'Use Modern')).toBeVisible();
  await expect(page.getByRole('radio', { name: /needs Pro/ })).toHaveCount(0);
  await pressButton(page, 'Close');
  await openTab(page, 'Home');
  await expect(findText(page, 'Run your first estimate')).toBeVisible();
  await expect(findAdBanner(page)).toHaveCount(0);
});

test('a purchase returns to the form that reached the limit, with its input', async ({ page }) => {
  const data = { month: getLocalMonth(new Date()) };
  const records = ['a', 'b', 'c'].map(id => ({ type: 'estimateUsage' as const, id, data }));
  const { client } = await openSignedInApp(page, { records });
  await pressButton(page, 'New estimate');
  await findInput(page, 'Job title').fill('Charge Nurse');
  await pressButton(page, 'See my estimate');
  await expect(findText(page, /^You’ve used your 3 free estimates/)).toBeVisible();
  await page.getByRole('radio', { name: /Monthly.*\$7\.99/ }).click();
  await pressButton(page, 'Continue with Monthly');
  await expect(findInput(page, 'Job title')).toHaveValue('Charge Nurse');
  expect((await client.get('/entitlement')).data).toMatchObject({ tier: 'pro', plan: 'monthly' });
});

test('a cancelled, failed or offline purchase leaves the user on Free', async ({ page }) => {
  const { client } = await openSignedInApp(page);
  await pressButton(page, 'Remove ads');

  await setBehavior(page, 'billing', 'fail');
  await pressButton(page, 'Continue with Annual');
  await expect(page.getByRole('alert')).toContainText('didn’t go through');

  await setBehavior(page, 'billing', 'cancel');
  await pressButton(page, 'Continue with Annual');
  await expect(findButton(page, 'Continue with Annual')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await setBehavior(page, 'billing', 'offline');
  await pressButton(page, 'Continue with Annual');
  await expect(page.getByRole('alert')).toContainText('can’t reach the store');
  expect((await client.get('/entitlement')).data.tier).toBe('free');
});

test('a purchase whose upload fails is confirmed at the next foreground', async ({ page }) => {
  await openSignedInApp(page);
  await page.route('**/api/entitlement/receipts', route => route.abort());
  await pressButton(page, 'Remove ads');
  await pressButton(page, 'Continue with Annual');
  await expect(findText(page, 'We’re confirming your purchase')).toBeVisible();
  await page.unrouteAll();
  await returnToForeground(page);
  await expect(findText(page, 'You have Pro')).toBeVisible();
});

test('Restore moves a deleted account’s purchase to the new account', async ({ page }) => {
  const { email } = await openSignedInApp(page);
  await buyProFromHome(page);
  await deleteAccount(page);
  await expect(findButton(page, 'Sign in with email')).toBeVisible();
  await seedAccount(getApiUrl(), { email, records: [buildProfileRecord()] });
  await signIn(page, email);
  await pressButton(page, 'Remove ads');
  await pressButton(page, 'Restore');
  await expect(findButton(page, 'Pro')).toBeVisible();
});

test('Restore refuses another account’s purchase', async ({ page }) => {
  const email = createEmail();
  await seedAccount(getApiUrl(), { email, records: [buildProfileRecord()] });
  await openSignedInApp(page);
  await buyProFromHome(page);
  await signOut(page);
  await signIn(page, email);
  await pressButton(page, 'Remove ads');
  await pressButton(page, 'Restore');
  await expect(page.getByRole('alert')).toContainText('belongs to another Worthdial account');
});

test('offline, Pro lasts 3 days past its expiry', async ({ page }) => {
  const { client } = await openSignedInApp(page, { isPro: true });
  await setBehavior(page, 'network', 'offline');
  await openTab(page, 'Settings');
  await setClockPastExpiry(page, client, 2.9);
  await expect(findText(page, /^We couldn’t check your renewal/)).toBeVisible();
  await openTab(page, 'Home');
  await setClockPastExpiry(page, client, 3.1);
  await expect(findAdBanner(page)).toBeVisible();
});

test('online, an expiry ends Pro at once and deletes nothing', async ({ page }) => {
  const estimate = buildEstimate();
  const { email, client, listServerRecords } = await openSignedInApp(page, {
    isPro: true,
    records: [{ type: 'estimate', id: 'a', data: estimate }],
  });
  await client.post('/dev/grant-pro', { email, expiresAt: new Date().toISOString() });
  await returnToForeground(page);
  await expect(findAdBanner(page)).toBeVisible();
  await openTab(page, 'Estimates');
  await expect(findText(page, estimate.title).last()).toBeVisible();
  expect(await listServerRecords('estimate')).toHaveLength(1);
});

test('no ad shows until the launch check settles', async ({ page }) => {
  await openSignedInApp(page);
  await expect(findAdBanner(page)).toBeVisible();
  const heldRoute = new Promise(resolve => void page.route('**/api/entitlement', resolve));
  await page.reload();
  await expect(findText(page, 'Run your first estimate')).toBeVisible();
  await expect(findAdBanner(page)).toHaveCount(0);
  await (await heldRoute).continue();
  await expect(findAdBanner(page)).toBeVisible();
});

test('refusing tracking gives a non-personalized ad', async ({ page }) => {
  await openSignedInApp(page);
  await expect(findText(page, 'Ad · Personalized')).toBeVisible();
  await setBehavior(page, 'tracking', 'refuse');
  await page.reload();
  await expect(findText(page, 'Ad · Not personalized')).toBeVisible();
});
