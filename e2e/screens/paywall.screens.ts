import { STORE_LATENCY_MS } from '../../dev/standIns/FakeBilling';
import { findAdBanner, returnToForeground } from '../support/account';
import { expect, findText, openSignedInApp, pressButton, setBehavior, test } from '../support/app';
import { captureScreen, emulateSafeArea } from '../support/capture';

test.beforeEach(({ page }) => emulateSafeArea(page));

test('purchase', async ({ page }) => {
  await openSignedInApp(page);
  await findAdBanner(page).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-ad', { isMain: true });
  await pressButton(page, 'Remove ads');
  await captureScreen(page, 'paywall', { isMain: true });
  await pressButton(page, 'Terms');
  await captureScreen(page, 'subscription-terms');
  await pressButton(page, 'Back');

  await setBehavior(page, 'billing', 'fail');
  await pressButton(page, 'Continue with Annual');
  await captureScreen(page, 'paywall-error');

  await setBehavior(page, 'billing', 'succeed');
  await page.route('**/api/entitlement/receipts', route => route.abort());
  await pressButton(page, 'Continue with Annual');
  await expect(findText(page, 'We’re confirming your purchase')).toBeVisible();
  await captureScreen(page, 'paywall-pending');

  await page.unrouteAll();
  await returnToForeground(page);
  await expect(findText(page, 'You have Pro')).toBeVisible();
  await captureScreen(page, 'paywall-subscribed');
});

test('plans loading', async ({ page }) => {
  await openSignedInApp(page);
  // Without its latency timer, the fake store never answers.
  await page.evaluate(latencyMs => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs?: number) =>
        delayMs === latencyMs ? 0 : startTimer(callback, delayMs),
    });
  }, STORE_LATENCY_MS);
  await pressButton(page, 'Remove ads');
  await captureScreen(page, 'paywall-loading');
});

test('no ad source and no store', async ({ page }) => {
  await openSignedInApp(page);
  await setBehavior(page, 'ads', 'no-fill');
  await setBehavior(page, 'billing', 'offline');
  await page.reload();
  await findAdBanner(page).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-pro-banner');
  await pressButton(page, /^Get Worthdial Pro/);
  await captureScreen(page, 'paywall-offline');
  await setBehavior(page, 'billing', 'no-plans');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'paywall-no-plans', { isMain: true });
});
