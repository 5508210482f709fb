import { readLatestCode } from '../dev/devServerClient';
import {
  createEmail,
  enterLatestCode,
  expect,
  findInput,
  findText,
  getApiUrl,
  openApp,
  openSignedInApp,
  pressButton,
  requestCode,
  setBehavior,
  test,
} from './support/app';
import { editProfileTitle, signOut } from './support/account';

test('a wrong code is refused with its cause', async ({ page }) => {
  const email = createEmail();
  await openApp(page);
  await requestCode(page, email);
  const code = await readLatestCode(getApiUrl(), email);
  await findInput(page, 'Six-digit code').fill(code === '000000' ? '000001' : '000000');

  await expect(findText(page, /That code isn’t right/)).toBeVisible();
});

test('an unreachable server keeps the email and asks for a retry', async ({ page }) => {
  await page.route('**/api/auth/**', route => route.abort());
  await openApp(page);
  await pressButton(page, 'Sign in with email');
  await findInput(page, 'Email').fill('user@example.com');
  await pressButton(page, 'Send code');

  await expect(findText(page, /Please try again/)).toBeVisible();
  await expect(findInput(page, 'Email')).toHaveValue('user@example.com');
});

test('an edit made after the sign-in expired survives a restart and syncs after sign-in', async ({
  page,
}) => {
  const { email, client } = await openSignedInApp(page);
  await client.post('/dev/expire-sessions', { email });
  await editProfileTitle(page, 'Pharmacist');
  await expect(findText(page, /Your sign-in has expired/).first()).toBeVisible();
  await page.reload();
  await pressButton(page, 'Sign in again');
  await pressButton(page, 'Send code');
  const pushResponse = page.waitForResponse('**/sync/profile/me');
  await enterLatestCode(page, email);

  expect((await (await pushResponse).json()).record.data.title).toBe('Pharmacist');
  await expect(findText(page, /^Pharmacist · /)).toBeVisible();
});

test('signing out pushes pending changes first', async ({ page }) => {
  const { listServerRecords } = await openSignedInApp(page);
  await editProfileTitle(page, 'Pharmacist');
  await signOut(page);

  await expect(findText(page, 'Know what your work is worth.')).toBeVisible();
  expect(await listServerRecords('profile')).toMatchObject([{ data: { title: 'Pharmacist' } }]);
});

test('signing out offline asks before erasing unsynced changes', async ({ page }) => {
  await openSignedInApp(page);
  await setBehavior(page, 'network', 'offline');
  await editProfileTitle(page, 'Pharmacist');
  await signOut(page);

  await expect(findText(page, /1 change hasn’t synced yet/)).toBeVisible();
});
