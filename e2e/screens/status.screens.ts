import {
  buildProfileRecord,
  createEmail,
  findInput,
  findText,
  openApp,
  openSignedInApp,
  openTab,
  pressButton,
  signIn,
  test,
} from '../support/app';
import { captureScreen, emulateSafeArea } from '../support/capture';

test.beforeEach(({ page }) => emulateSafeArea(page));

test('first sync in progress', async ({ page }) => {
  await openApp(page);
  // The handler never answers, so the request stays pending.
  await page.route('**/api/sync*', () => {});
  await signIn(page, createEmail());
  await page.getByRole('heading', { name: 'Worthdial' }).waitFor();
  await captureScreen(page, 'first-sync-loading');
});

test('profile edit and expired sign-in', async ({ page }) => {
  const { email, client } = await openSignedInApp(page);
  await client.post('/dev/expire-sessions', { email });
  await openTab(page, 'Settings');
  await pressButton(page, /^Profile/);
  await captureScreen(page, 'profile-edit', { isMain: true });
  await findInput(page, 'Job title').fill('Pharmacist');
  await pressButton(page, 'Save profile');
  await findText(page, 'Sync paused').waitFor();
  await captureScreen(page, 'settings-sign-in-expired');
  await openTab(page, 'Home');
  await findText(page, /Your sign-in has expired/)
    .first()
    .waitFor();
  await captureScreen(page, 'home-sign-in-expired');
  await pressButton(page, 'Sign in again');
  await captureScreen(page, 'sign-in-again');
});

test('render error', async ({ page }) => {
  // A missing occupation table makes the estimate form throw while it renders.
  await openSignedInApp(page, { dataset: { occupations: null } });
  await pressButton(page, 'New estimate');
  await captureScreen(page, 'render-error');
});

test('update required', async ({ page }) => {
  await openSignedInApp(page);
  const now = new Date().toISOString();
  const record = { ...buildProfileRecord({ level: 'fellow' }), updatedAt: now, revision: 9 };
  await page.route('**/api/sync?*', route =>
    route.fulfill({ json: { records: [record], cursor: 9, hasMore: false, serverTime: now } }),
  );
  await page.reload();
  await findText(page, 'Update Worthdial').waitFor();
  await captureScreen(page, 'update-required', { isMain: true });
});
