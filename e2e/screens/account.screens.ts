import {
  chooseCity,
  createEmail,
  enterLatestCode,
  expect,
  findInput,
  findText,
  openApp,
  pressButton,
  setBehavior,
  test,
} from '../support/app';
import { captureScreen, emulateSafeArea } from '../support/capture';

test.beforeEach(({ page }) => emulateSafeArea(page));

test('sign-in and profile setup', async ({ page }) => {
  const email = createEmail();
  await openApp(page);
  await captureScreen(page, 'welcome', { isMain: true });
  await pressButton(page, 'Sign in with email');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-invalid');
  await findInput(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
  await findInput(page, 'Six-digit code').fill('000000');
  await captureScreen(page, 'sign-in-code-error', { isMain: true });

  await page.route('**/api/sync*', route => route.abort());
  await enterLatestCode(page, email);
  await expect(findText(page, 'We couldn’t load your account')).toBeVisible();
  await captureScreen(page, 'first-sync-error');
  await page.unrouteAll();

  await findInput(page, 'Job title').fill('Registered Nurse');
  await captureScreen(page, 'profile-setup-role', { isMain: true });
  await pressButton(page, 'Continue');
  await chooseCity(page, 'Chicago');
  await captureScreen(page, 'profile-setup-location');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'profile-setup-pay');
});

test('unreadable storage', async ({ page }) => {
  await openApp(page);
  await setBehavior(page, 'storage', 'unreadable');
  await page.reload();
  await captureScreen(page, 'storage-error');
});
