import { buildOffer } from '../../test/offerFactories';
import { editProfileTitle, refuseProfileChange, setClockPastExpiry } from '../support/account';
import {
  findText,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  swipeLeft,
  test,
} from '../support/app';
import { captureScreen, emulateSafeArea } from '../support/capture';

test.beforeEach(({ page }) => emulateSafeArea(page));

test('free user', async ({ page }) => {
  await openSignedInApp(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings', { isMain: true });
  await pressButton(page, 'Manage subscription');
  await captureScreen(page, 'subscription-free');
  await pressButton(page, 'Restore purchases');
  await captureScreen(page, 'subscription-nothing-to-restore');
  await pressButton(page, 'Back');
  await pressButton(page, 'Privacy');
  await captureScreen(page, 'privacy');
});

test('a change that the server refuses', async ({ page }) => {
  await openSignedInApp(page);
  await refuseProfileChange(page, 'Nurse Practitioner');
  await findText(page, /^Worthdial \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-refused', { isMain: true });
});

test('sign-out with an unsynced change', async ({ page }) => {
  await openSignedInApp(page);
  await setBehavior(page, 'network', 'offline');
  await editProfileTitle(page, 'Pharmacist');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out');
  await pressButton(page, 'Sign out');
  await findText(page, 'Erase and sign out').waitFor();
  await captureScreen(page, 'sign-out-unsynced');
});

test('Undo toast above a footer', async ({ page }) => {
  const records = ['Acme', 'Globex', 'Initech'].map(company => ({
    type: 'offer' as const,
    id: company,
    data: buildOffer({ company }),
  }));
  await openSignedInApp(page, { records });
  await openTab(page, 'Offers');
  await swipeLeft(page, 'Acme');
  await pressButton(page, 'Delete Acme');
  await captureScreen(page, 'toast-undo');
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
