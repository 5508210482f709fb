import { expect, findInput, findText, openSignedInApp, pressButton, test } from './support/app';

test.beforeEach(async ({ page }) => {
  await openSignedInApp(page);
  await pressButton(page, 'New estimate');
});

test('a completion sets the occupation and the level', async ({ page }) => {
  await findInput(page, 'Job title').fill('senior data sc');
  await pressButton(page, 'Senior Data Scientist');

  await expect(findText(page, 'Matched to Data Scientists')).toBeVisible();
  await expect(findText(page, '8 or more years, or a senior title')).toBeVisible();
});

test('a vague title gives an estimate after the user chooses an occupation', async ({ page }) => {
  await findInput(page, 'Job title').fill('Manager');
  await expect(findText(page, 'That title covers many jobs')).toBeVisible();
  await pressButton(page, 'Choose');
  await findText(page, 'Sales Managers').click();
  await pressButton(page, 'See my estimate');

  await expect(findText(page, 'Save estimate')).toBeVisible();
  await expect(findText(page, 'Sales Managers')).toBeVisible();
});
