import type { Page } from '@playwright/test';
import { buildEstimate } from '../../test/factories';
import { setAiBehavior } from './ai';
import { expect, openSignedInApp, pressButton } from './app';

export const buildEstimateRecord = (overrides = {}) => ({
  type: 'estimate' as const,
  id: 'estimate-1',
  data: buildEstimate(overrides),
});

/** Signs in with an AI stand-in that has no delay, and opens the newest estimate. */
export async function openEstimate(
  page: Page,
  options: Parameters<typeof openSignedInApp>[1] = {},
) {
  const account = await openSignedInApp(page, { records: [buildEstimateRecord()], ...options });
  await setAiBehavior(account.email);
  await pressButton(page, /Your Pay IQ/);
  return account;
}

export async function chooseFromSheet(page: Page, fieldLabel: string, optionTitle: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await page.getByRole('dialog').getByRole('button', { name: optionTitle }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
