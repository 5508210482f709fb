import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { buildJob, buildResume } from '../test/resumeFactories';
import {
  enterLatestCode,
  expect,
  findButton,
  findInput,
  findText,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  test,
} from './support/app';
import { openResume } from './support/resume';

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function downloadPdf(page, buttonName = 'Export PDF') {
  const { name, bytes } = await downloadFile(page, buttonName);
  return { name, text: (await extractText(new Uint8Array(bytes), { mergePages: true })).text };
}

async function chooseMenuAction(page, name) {
  await pressButton(page, /^More options/);
  await pressButton(page, name);
}

test('the ATS check asks to quantify "Led team" in a new resume @check-05', async ({ page }) => {
  await openSignedInApp(page);
  await openTab(page, 'Resumes');
  await pressButton(page, 'New resume');
  await pressButton(page, 'Use Classic');
  await findInput(page, 'Bullet 1').fill('Led team');
  await expect(findText(page, 'Quantify this: add a number')).toBeVisible();
  await pressButton(page, /^ATS check/);
  await expect(findText(page, 'Quantify your bullets')).toBeVisible();

  await pressButton(page, 'Led team');
  await expect(findInput(page, 'Job title')).toHaveValue('Registered Nurse');
  await expect(findInput(page, 'Bullet 1')).toBeFocused();
  await findInput(page, 'Bullet 1').fill('Led a team of 12');
  await pressButton(page, 'Done');
  await expect(findText(page, 'Add your name')).toBeVisible();
  await expect(findText(page, 'Quantify your bullets')).toHaveCount(0);
});

test('Export PDF shares a PDF with the resume’s name @check-06', async ({ page }) => {
  await openResume(page);
  await chooseMenuAction(page, 'Rename');
  await findInput(page, 'Resume name').fill('Currículo Zoë 2027/01');
  await pressButton(page, 'Save');
  const { name, text } = await downloadPdf(page);
  expect(name).toBe('Currículo Zoë 2027-01.pdf');
  expect(text).toContain('Cut wait times by 20%');
});

test('Retry repeats a failed export', async ({ page }) => {
  await openResume(page, { name: 'CV' });
  await setBehavior(page, 'pdfExport', 'fail');
  await pressButton(page, 'Export PDF');
  await expect(findText(page, /^We couldn’t export the PDF/)).toBeVisible();
  await setBehavior(page, 'pdfExport', 'succeed');
  expect((await downloadPdf(page, 'Retry')).name).toBe('CV.pdf');
});

test('an edit made with an expired sign-in is exported, survives a restart and syncs later', async ({
  page,
}) => {
  const { email, client } = await openResume(page);
  await client.post('/dev/expire-sessions', { email });
  await findInput(page, 'Bullet 1').fill('Hired 9 nurses');
  expect((await downloadPdf(page)).text).toContain('Hired 9 nurses');
  await page.reload();
  await pressButton(page, 'Sign in again');
  await pressButton(page, 'Send code');
  const pushRequest = page.waitForRequest('**/sync/resume/a');
  await enterLatestCode(page, email);
  expect((await pushRequest).postData()).toContain('Hired 9 nurses');
});

test('a resume opened offline and closed online keeps another device’s edit', async ({ page }) => {
  const { client, readServerResume } = await openResume(page);
  await pressButton(page, 'Back');
  await setBehavior(page, 'network', 'offline');
  await findText(page, 'Nurse resume').click();
  await expect(findInput(page, 'Summary')).toBeVisible();
  const data = buildResume({ summary: 'Edited elsewhere' });
  await client.put('/sync/resume/a', { data, updatedAt: new Date().toISOString() });

  await setBehavior(page, 'network', 'online');
  await pressButton(page, 'Back');
  await findText(page, 'Nurse resume').click();
  await expect(findInput(page, 'Summary')).toHaveValue('Edited elsewhere');
  expect(await readServerResume()).toEqual(data);
});

test('dates, order and sections edited offline sync on reconnection', async ({ page }) => {
  const experience = [buildJob({ bullets: ['First of 2', 'Second of 2'] })];
  const { readServerResume } = await openResume(page, { experience });
  await setBehavior(page, 'network', 'offline');
  await pressButton(page, /^Charge Nurse/);
  await pressButton(page, 'End date: Present');
  await page.getByRole('radio', { name: '2024' }).click();
  await page.getByRole('radio', { name: 'Jun' }).click();
  await pressButton(page, 'Move Bullet 2 up');
  await pressButton(page, 'Done');
  await pressButton(page, /^Sections/);
  await pressButton(page, /^Languages/);
  await pressButton(page, 'Move Languages up');
  await setBehavior(page, 'network', 'online');
  await expect.poll(readServerResume).toMatchObject({
    experience: [
      {
        end: '2024-06',
        isCurrent: false,
        bullets: [{ text: 'Second of 2' }, { text: 'First of 2' }],
      },
    ],
    sections: ['summary', 'experience', 'education', 'languages', 'skills'].map(kind => ({ kind })),
  });
});

test('Undo restores a removed job and a deleted resume', async ({ page }) => {
  await openResume(page);
  await pressButton(page, /^Charge Nurse/);
  await pressButton(page, 'Remove Job');
  await expect(findText(page, 'Start with your most recent job')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(findInput(page, 'Bullet 1')).toHaveValue('Cut wait times by 20%');
  await chooseMenuAction(page, 'Delete resume');
  await expect(findText(page, 'Create a resume')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(findText(page, 'Nurse resume')).toBeVisible();
});

test('the menu copies plain text and exports JSON Resume', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openResume(page);
  await chooseMenuAction(page, 'Copy as plain text');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('• Cut wait times');
  await pressButton(page, /^More options/);
  const { bytes } = await downloadFile(page, 'Export as JSON Resume');
  expect(JSON.parse(bytes.toString()).work[0].position).toBe('Charge Nurse');
});

test('a free user previews an advanced template, and choosing it opens the Paywall', async ({
  page,
}) => {
  await openResume(page);
  await pressButton(page, /^Template/);
  await page.getByRole('radio', { name: 'Modern, needs Pro' }).click();
  await pressButton(page, 'Preview');
  await expect(
    page.locator('iframe').last().contentFrame().getByText('Sample Nurse'),
  ).toBeVisible();
  await pressButton(page, 'Unlock Modern');
  await expect(findText(page, 'Advanced templates are part of Pro.')).toBeVisible();
});

test('a free user’s second resume opens the Paywall', async ({ page }) => {
  await openResume(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'New resume');
  await expect(findText(page, /^The free plan includes 1 resume/)).toBeVisible();
});

test('a read-only resume exports, and a basic template unlocks it', async ({ page }) => {
  await openResume(page, { templateId: 'modern' });
  await expect(findButton(page, 'Edit')).toHaveCount(0);
  expect((await downloadPdf(page)).text).toContain('Sample Nurse');
  await pressButton(page, 'Change template');
  await page.getByRole('radio', { name: 'Clean' }).click();
  await pressButton(page, 'Use Clean');
  await pressButton(page, 'Edit');
  await expect(findInput(page, 'Summary')).toBeEditable();
});
