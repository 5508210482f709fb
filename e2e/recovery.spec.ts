import { buildProfile } from '../test/factories';
import {
  expect,
  findText,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  test,
} from './support/app';

test('unreadable storage is reported, and the data opens after a retry', async ({ page }) => {
  await openSignedInApp(page);
  await setBehavior(page, 'storage', 'unreadable');
  await page.reload();
  await expect(findText(page, 'We couldn’t open your data')).toBeVisible();

  await setBehavior(page, 'storage', 'working');
  await pressButton(page, 'Retry');
  await expect(findText(page, 'Registered Nurse · Chicago')).toBeVisible();
});

test('a render error shows the recovery screen, which restarts the app', async ({ page }) => {
  // A missing occupation table makes the estimate form throw while it renders.
  await openSignedInApp(page, { dataset: { occupations: null } });
  await pressButton(page, 'New estimate');
  await expect(findText(page, 'Something went wrong')).toBeVisible();

  await pressButton(page, 'Back to the start');
  await openTab(page, 'Estimates');
  await expect(findText(page, 'No saved estimates')).toBeVisible();
});

test('a profile from a newer app version asks for an update instead of profile setup', async ({
  page,
}) => {
  await openSignedInApp(page);
  const now = new Date().toISOString();
  const record = {
    type: 'profile',
    id: 'me',
    data: buildProfile({ level: 'fellow' }),
    updatedAt: now,
    revision: 9,
  };
  await page.route('**/api/sync?*', route =>
    route.fulfill({ json: { records: [record], cursor: 9, hasMore: false, serverTime: now } }),
  );
  await page.reload();

  await expect(findText(page, 'Update Worthdial')).toBeVisible();
});
