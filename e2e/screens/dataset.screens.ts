import { findInput, findText, openSignedInApp, openTab, pressButton, test } from '../support/app';
import { captureScreen, emulateSafeArea } from '../support/capture';

test.beforeEach(({ page }) => emulateSafeArea(page));

test('about the data', async ({ page }) => {
  await openSignedInApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'About the data');
  await captureScreen(page, 'about-data', { isMain: true });
  await findText(page, 'It’s a guide, not a quote').scrollIntoViewIfNeeded();
  await captureScreen(page, 'about-data-method');
  await findText(page, /^Worthdial has combined/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'about-data-sources');
  await pressButton(page, /^Pay/);
  await captureScreen(page, 'about-data-licences', { isMain: true });
});

test('city and currency pickers', async ({ page }) => {
  await openSignedInApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Profile/);
  await pressButton(page, /^City:/);
  await captureScreen(page, 'city-suggestions');
  await findInput(page, 'Search cities').fill('Springfield');
  await captureScreen(page, 'city-namesakes', { isMain: true });
  await findInput(page, 'Search cities').fill('Illinois');
  await captureScreen(page, 'city-region');
  await pressButton(page, /^Elsewhere in Illinois/);
  await pressButton(page, /^Currency:/);
  await captureScreen(page, 'currency-suggestions');
});
