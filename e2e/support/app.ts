import { randomUUID } from 'node:crypto';
import { expect, test as baseTest, type Browser, type Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';
import type { Behavior, StandInName } from '../../dev/behaviors';
import { readLatestCode, seedAccount, type SeedRecord } from '../../dev/devServerClient';
import type { Dataset, PullRecordsResponse, SyncRecord } from '../../src/api/generated';
import { buildProfile } from '../../test/factories';

export { expect };

/** Fails any test during which the page throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export const getApiUrl = () => process.env.E2E_API_URL ?? '';
export const createEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;
export const buildProfileRecord = (overrides = {}): SeedRecord => ({
  type: 'profile',
  id: 'me',
  data: buildProfile(overrides),
});

/** Screens below the top of the stack stay mounted, so these locators match visible elements only. */
export const findText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const findButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const findInput = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
export const pressButton = (page: Page, name: string | RegExp) =>
  findButton(page, name).last().click();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function openApp(page: Page, dataset?: Partial<Dataset>) {
  if (dataset)
    await page.addInitScript(fixtureDataset => Object.assign(window, { fixtureDataset }), dataset);
  await page.goto(process.env.E2E_APP_URL ?? '');
}

export async function setBehavior<TName extends StandInName>(
  page: Page,
  name: TName,
  behavior: Behavior<TName>,
) {
  await page.evaluate(
    ([key, value]) => {
      localStorage.setItem(key, value);
      if (key === 'behavior:network') dispatchEvent(new Event(value));
    },
    [`behavior:${name}`, behavior],
  );
}

export async function requestCode(page: Page, email: string) {
  await pressButton(page, 'Sign in with email');
  await findInput(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
  await expect(findText(page, 'Check your email')).toBeVisible();
}

export async function enterLatestCode(page: Page, email: string) {
  await expect(findText(page, 'Check your email')).toBeVisible();
  await findInput(page, 'Six-digit code').fill(await readLatestCode(getApiUrl(), email));
}

export async function signIn(page: Page, email: string) {
  await requestCode(page, email);
  await enterLatestCode(page, email);
}

async function pullAllRecords(client: AxiosInstance, since = 0): Promise<SyncRecord[]> {
  const { data } = await client.get<PullRecordsResponse>('/sync', { params: { since } });
  const laterRecords = data.hasMore ? await pullAllRecords(client, data.cursor) : [];
  return [...data.records, ...laterRecords];
}

/** Seeds a new account, with a default profile unless `records` has one, and signs in to its Home tab. */
export async function openSignedInApp(
  page: Page,
  {
    records = [],
    isPro = false,
    dataset,
  }: { records?: SeedRecord[]; isPro?: boolean; dataset?: Partial<Dataset> } = {},
) {
  const email = createEmail();
  const hasProfile = records.some(record => record.type === 'profile');
  const client = await seedAccount(getApiUrl(), {
    email,
    isPro,
    records: hasProfile ? records : [buildProfileRecord(), ...records],
  });
  await openApp(page, dataset);
  await signIn(page, email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  /** The server's existing records of `type`. */
  const listServerRecords = async (type: string) =>
    (await pullAllRecords(client)).filter(record => record.type === type && record.data !== null);
  return { email, client, listServerRecords };
}

export async function openSecondDevice(browser: Browser, email: string) {
  const page = await (await browser.newContext()).newPage();
  await openApp(page);
  await signIn(page, email);
  return page;
}

export async function chooseCity(page: Page, query: string, fieldLabel = 'City') {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await findInput(page, 'Search cities').fill(query);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${query}`) })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function swipeLeft(page: Page, text: string) {
  const box = await findText(page, text).first().boundingBox();
  const y = (box?.y ?? 0) + 5;
  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(120, y, { steps: 12 });
  await page.mouse.up();
}
