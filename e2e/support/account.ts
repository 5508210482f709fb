import type { Page } from '@playwright/test';
import { expect, findInput, findText, openTab, pressButton } from './app';

export const findAdBanner = (page: Page) => page.getByRole('region', { name: 'Advertisement' });

export const returnToForeground = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

export async function buyProFromHome(page: Page) {
  await pressButton(page, 'Remove ads');
  await pressButton(page, 'Continue with Annual');
  await expect(findText(page, 'Worthdial Pro is active')).toBeVisible();
}

export async function deleteAccount(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete everything');
}

/** Moves the device's clock, not the server's, to `dayCount` days after the entitlement expires. */
export async function setClockPastExpiry(page: Page, client, dayCount: number) {
  const { expiresAt } = (await client.get('/entitlement')).data;
  await page.clock.setSystemTime(Date.parse(expiresAt) + dayCount * 24 * 60 * 60 * 1000);
  await returnToForeground(page);
}

export async function editProfileTitle(page: Page, title: string) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Profile/);
  await findInput(page, 'Job title').fill(title);
  await pressButton(page, 'Save profile');
}

export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

/** Edits the profile's title while the server refuses every push, and ends on Settings. */
export async function refuseProfileChange(page: Page, title: string) {
  const error = { code: 'invalid_request', message: 'Refused by the test' };
  await page.route('**/api/sync/profile/*', route =>
    route.fulfill({ status: 400, json: { error } }),
  );
  await editProfileTitle(page, title);
  await pressButton(page, 'Sync now');
}
