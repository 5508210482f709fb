import { refuseProfileChange, setClockPastExpiry } from '../support/account';
import { findText, openSignedInApp, openTab, pressButton, setBehavior, test } from '../support/app';
import { captureScreen, emulateSafeArea } from '../support/capture';

test.beforeEach(({ page }) => emulateSafeArea(page));

test('free user', async ({ page }) => {
  await openSignedInApp(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings', { isMain: true });
  await pressButton(page, 'Manage subscription');
  await captureScreen(page, 'subscription-free');
  await pressButton(page, 'Back');
  await pressButton(page, 'Privacy');
  await captureScreen(page, 'privacy');
  await pressButton(page, 'Back');
  await refuseProfileChange(page, 'Nurse Practitioner');
  await findText(page, /^Worthdial \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-refused');
});

test('Pro user', async ({ page }) => {
  const { client } = await openSignedInApp(page, { isPro: true });
  await openTab(page, 'Settings');
  await pressButton(page, 'Manage subscription');
  await captureScreen(page, 'subscription-pro', { isMain: true });
  await pressButton(page, 'Back');
  await setBehavior(page, 'network', 'offline');
  await setClockPastExpiry(page, client, 1);
  await captureScreen(page, 'settings-grace');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete everything');
  await captureScreen(page, 'delete-account', { isMain: true });
});
