import { readFile } from 'node:fs/promises';
import { buildEstimate } from '../test/factories';
import {
  chooseCity,
  expect,
  findButton,
  findInput,
  findText,
  openSecondDevice,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  signIn,
  test,
} from './support/app';
import { deleteAccount, refuseProfileChange, returnToForeground } from './support/account';

const records = [{ type: 'estimate' as const, id: 'a', data: buildEstimate() }];

test('deleting the account returns to Welcome, and the next sign-in is empty @check-12', async ({
  page,
}) => {
  const { email } = await openSignedInApp(page, { records, isPro: true });
  await deleteAccount(page);
  await signIn(page, email);
  await findInput(page, 'Job title').fill('Registered Nurse');
  await pressButton(page, 'Continue');
  await chooseCity(page, 'Chicago');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish');
  await expect(findText(page, 'Run your first estimate')).toBeVisible();
  await expect(findButton(page, /3\/3/)).toBeVisible();
});

test('a deletion whose response is lost ends at Welcome', async ({ page }) => {
  await openSignedInApp(page);
  await page.route('**/api/account', async route => {
    await route.fetch();
    await route.abort();
  });
  await deleteAccount(page);
  await expect(findButton(page, 'Sign in with email')).toBeVisible();
});

test('deleting the account needs a connection', async ({ page }) => {
  await openSignedInApp(page);
  await setBehavior(page, 'network', 'offline');
  await deleteAccount(page);
  await expect(page.getByRole('alert')).toHaveText('Needs a connection');
});

test('another device erases its copy at its next contact', async ({ page, browser }) => {
  const { email } = await openSignedInApp(page, { records });
  const secondPage = await openSecondDevice(browser, email);
  await openTab(secondPage, 'Estimates');
  await deleteAccount(page);
  await expect(findButton(page, 'Sign in with email')).toBeVisible();
  await returnToForeground(secondPage);
  await expect(findButton(secondPage, 'Sign in with email')).toBeVisible();
  await secondPage.context().close();
});

test('the export shares every record while offline', async ({ page }) => {
  const { email } = await openSignedInApp(page, { records });
  await setBehavior(page, 'network', 'offline');
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export data/);
  const dataExport = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(dataExport).toMatchObject({
    version: 1,
    user: { email },
    records: [{ type: 'profile' }, ...records],
  });
});

test('the appearance override survives a restart', async ({ page }) => {
  await openSignedInApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(findText(page, 'Profile')).toHaveCSS('color', 'rgb(249, 250, 251)');
  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the sync status names a refused change until Sync now succeeds', async ({ page }) => {
  await openSignedInApp(page);
  await refuseProfileChange(page, 'Nurse Practitioner');
  await expect(findText(page, /^Our server didn’t accept this change/).locator('..')).toContainText(
    'Nurse Practitioner',
  );
  await page.unrouteAll();
  await pressButton(page, 'Sync now');
  await expect(findText(page, 'Up to date')).toBeVisible();
});
