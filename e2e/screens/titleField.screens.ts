import { findInput, openSignedInApp, pressButton, test } from '../support/app';
import { captureScreen, emulateSafeArea } from '../support/capture';

test('title field', async ({ page }) => {
  await emulateSafeArea(page);
  await openSignedInApp(page);
  await pressButton(page, 'New estimate');
  await findInput(page, 'Job title').fill('Senior sof');
  await captureScreen(page, 'title-completions', { isMain: true });
  await findInput(page, 'Job title').fill('Account Executive');
  await captureScreen(page, 'title-long-match', { isMain: true });
  await findInput(page, 'Job title').fill('Manager');
  await captureScreen(page, 'title-vague');
  await pressButton(page, 'Choose');
  await captureScreen(page, 'title-choices');
});
