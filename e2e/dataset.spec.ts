import type { Page } from '@playwright/test';
import dayjs from 'dayjs';
import {
  expect,
  findText,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  test,
} from './support/app';

async function openAboutData(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'About the data');
}

test('About the data shows the notices that the licences require', async ({ page }) => {
  await openSignedInApp(page);
  await openAboutData(page);
  await pressButton(page, /^Skills/);
  await expect(findText(page, /Open Database License \(ODbL\)/)).toBeVisible();
  await expect(findText(page, /O\*NET® is a trademark of USDOL\/ETA/)).toBeVisible();
});

test('imported rates reach a device in the foreground, and stay after an offline restart', async ({
  page,
}) => {
  const server = await (await import('./support/privateServer.mts')).startPrivateServer();
  try {
    const paths: string[] = [];
    await page.route('**/api/dataset{,/**}', async route => {
      const path = new URL(route.request().url()).pathname.replace('/api', '');
      paths.push(path);
      await route.fulfill({ response: await route.fetch({ url: `${server.url}${path}` }) });
    });
    await openSignedInApp(page);
    await openAboutData(page);

    const today = dayjs();
    await server.importRates(`Date, USD, \n${today.format('D MMMM YYYY')}, 1.1, \n`);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(findText(page, today.format('D MMM YYYY'))).toBeVisible();
    expect(paths).toEqual([
      '/dataset',
      '/dataset',
      expect.stringMatching(/^\/dataset\/currencies\//),
    ]);

    await setBehavior(page, 'network', 'offline');
    await page.reload();
    await openAboutData(page);
    await expect(findText(page, today.format('D MMM YYYY'))).toBeVisible();
  } finally {
    await server.stop();
  }
});
