import {
  buildProfileRecord,
  expect,
  findButton,
  findInput,
  findText,
  openSignedInApp,
  pressButton,
  test,
} from './support/app';

test('a typed alias adds its skill to the estimate form', async ({ page }) => {
  await openSignedInApp(page, { records: [buildProfileRecord({ skills: [] })] });
  await pressButton(page, 'New estimate');
  await pressButton(page, 'Add a skill');
  await findInput(page, 'Search skills').fill('k8s');
  await findText(page, 'Kubernetes').click();

  await expect(findButton(page, 'Remove Kubernetes')).toBeVisible();
});
