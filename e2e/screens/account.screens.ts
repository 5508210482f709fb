import {
  chooseCity,
  createEmail,
  enterLatestCode,
  expect,
  findInput,
  findText,
  openApp,
  openSignedInApp,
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
  await captureScreen(page, 'sign-in', { isMain: true });
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-invalid');
  await findInput(page, 'Email').fill(email);
  await setBehavior(page, 'network', 'offline');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-offline');
  await setBehavior(page, 'network', 'online');
  await pressButton(page, 'Send code');
  await pressButton(page, 'Send a new code');
  await expect(findText(page, 'We sent a new code.')).toBeVisible();
  await findInput(page, 'Six-digit code').fill('482');
  await captureScreen(page, 'sign-in-code');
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

test('launch', async ({ page }) => {
  // Without listeners, the storage read stays pending.
  await page.addInitScript(() => (IDBRequest.prototype.addEventListener = () => undefined));
  await openApp(page);
  await expect(page.locator('[role=progressbar]')).toBeVisible();
  await captureScreen(page, 'launch');
});

test('unreadable storage', async ({ page }) => {
  await openApp(page);
  await setBehavior(page, 'storage', 'unreadable');
  await page.reload();
  await findText(page, 'We couldn’t open your data').waitFor();
  await captureScreen(page, 'storage-error');
});

test('full storage', async ({ page }) => {
  await openSignedInApp(page);
  await setBehavior(page, 'storage', 'full');
  await page.reload();
  await expect(findText(page, /couldn’t be saved on this phone/)).toBeVisible();
  await captureScreen(page, 'storage-full');
});

test('damaged storage', async ({ page }) => {
  await openSignedInApp(page);
  await page.evaluate(() => {
    const request = indexedDB.open('worthdial');
    request.onsuccess = () => {
      const [storeName] = request.result.objectStoreNames;
      request.result
        .transaction(storeName, 'readwrite')
        .objectStore(storeName)
        .put('{"truncated', 'record:estimate/1');
    };
  });
  await page.waitForTimeout(500);
  await page.reload();
  await expect(findText(page, 'Set aside and continue')).toBeVisible();
  await captureScreen(page, 'storage-damaged', { isMain: true });
});
