import { buildFreeDemoRecords, buildProDemoRecords } from '../../dev/demo';
import {
  findInput,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  swipeLeft,
  test,
} from '../support/app';
import { captureScreen, emulateSafeArea, scrollToText } from '../support/capture';

test.beforeEach(({ page }) => emulateSafeArea(page));

test('empty account', async ({ page }) => {
  await openSignedInApp(page);
  await captureScreen(page, 'home-empty');
  await openTab(page, 'Estimates');
  await captureScreen(page, 'estimates-empty');
});

test('estimate form and result', async ({ page }) => {
  await openSignedInApp(page, { records: buildFreeDemoRecords() });
  await captureScreen(page, 'home', { isMain: true });
  await pressButton(page, 'New estimate');
  await captureScreen(page, 'estimate-form', { isMain: true });
  await pressButton(page, /^City:/);
  await findInput(page, 'Search cities').fill('San');
  await captureScreen(page, 'city-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'See my estimate');
  await captureScreen(page, 'estimate-result', { isMain: true });
  await scrollToText(page, 'How we got this');
  await captureScreen(page, 'estimate-result-method');
  await scrollToText(page, 'The same job elsewhere');
  await captureScreen(page, 'estimate-result-end', { isMain: true });
  await pressButton(page, 'Back');
  await findInput(page, 'Job title').fill('Qwzx');
  await pressButton(page, 'See my estimate');
  await captureScreen(page, 'estimate-form-unknown-title');
  await pressButton(page, 'Close');
  await captureScreen(page, 'discard-prompt');
});

test('estimate history', async ({ page }) => {
  await openSignedInApp(page, { records: buildProDemoRecords(), isPro: true });
  await setBehavior(page, 'network', 'offline');
  await captureScreen(page, 'home-offline');
  await setBehavior(page, 'network', 'online');
  await openTab(page, 'Estimates');
  await captureScreen(page, 'estimates', { isMain: true });
  await swipeLeft(page, 'Software Engineer');
  await captureScreen(page, 'estimates-swiped');
});
