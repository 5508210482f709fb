import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { findText } from './app';
import { emulateFontScale } from './emulateFontScale';

const ANIMATION_TIMEOUT_MS = 450;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({
    path: join(process.env.SCREENSHOT_DIRECTORY ?? 'build/screenshots', `${fileName}.png`),
  });
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)} ${nodes[0]?.failureSummary}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/** Gives the page the safe area of a phone with a notch. Call it before the app opens. */
export async function emulateSafeArea(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

export const scrollToText = (page: Page, text: string) =>
  findText(page, text)
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));

/** Saves the current state in both colour schemes and checks its accessibility. A main screen is also saved 320 points wide and with 200% text. */
export async function captureScreen(page: Page, name: string, { isMain = false } = {}) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    await checkAccessibility(page, `${name}-${colorScheme}`);
  }
  const viewport = page.viewportSize();
  if (!isMain || !viewport) return;
  await page.setViewportSize({ width: 320, height: 640 });
  await saveScreenshot(page, `${name}-320`);
  await page.setViewportSize(viewport);
  // Text that is sized from the window must re-render before it is scaled.
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  const restoreFontScale = await emulateFontScale(page, 2);
  await saveScreenshot(page, `${name}-text-200`);
  await restoreFontScale();
}
