import { readFile } from 'node:fs/promises';
import { buildResume } from '../test/resumeFactories';
import {
  expect,
  findButton,
  findInput,
  findText,
  pressButton,
  setBehavior,
  test,
} from './support/app';
import { chooseFile, openImport, openResume, OVERFULL_JSON_RESUME } from './support/resume';

const RESUME_TEXT = `Zoë Example
zoe@example.com

Experience
Site Manager, Example Freight Inc.
Jan 2021 - Present
• Cut late shipments by 32%`;

async function importText(page) {
  await page.getByRole('radio', { name: 'Paste text' }).click();
  await findInput(page, 'Your resume').fill(RESUME_TEXT);
  await pressButton(page, 'Import text');
}

test('an exported PDF is imported with its content', async ({ page }) => {
  await openResume(page);
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Export PDF');
  const pdf = await readFile(await (await downloadEvent).path());
  await pressButton(page, /^More options/);
  await pressButton(page, 'Delete resume');
  await pressButton(page, 'New resume');
  await pressButton(page, /^Import your resume/);
  await chooseFile(page, 'resume.pdf', pdf);
  await pressButton(page, 'Save resume');
  await expect(findInput(page, 'Bullet 1')).toHaveValue('Cut wait times by 20%');
});

test('unplaced text, a long bullet and a 16th job are resolved before saving', async ({ page }) => {
  const { listServerRecords } = await openImport(page);
  await chooseFile(page, 'resume.json', OVERFULL_JSON_RESUME);
  await pressButton(page, 'Split');
  await findButton(page, 'Add to resume').first().click();
  await pressButton(page, /^Skills/);
  await page.getByRole('checkbox', { name: /Employer 16/ }).click();
  await expect(findButton(page, 'Save resume')).toBeDisabled();
  await page.getByRole('checkbox', { name: /Employer 15/ }).click();
  await pressButton(page, 'Save resume');
  await expect(findText(page, /^1 piece of text .*\s1 entry /)).toBeVisible();
  expect(await listServerRecords('resume')).toEqual([]);

  await pressButton(page, 'Save anyway');
  await expect.poll(() => listServerRecords('resume')).toHaveLength(1);
  const [{ data }] = await listServerRecords('resume');
  expect(data.skills[0].keywords).toEqual(['Forklift safety']);
  expect(data.experience[0].bullets).toHaveLength(2);
  expect(data.experience[14].organization).toBe('Employer 16');
});

test('an import over the record limit is saved once an entry is unchecked', async ({ page }) => {
  const { listServerRecords } = await openImport(page);
  const projects = Array(17).fill({ name: 'Survey', description: 'word '.repeat(1_900) });
  await chooseFile(page, 'resume.json', JSON.stringify({ basics: { name: 'Zoë' }, projects }));
  await expect(findButton(page, 'Save resume')).toBeDisabled();
  await page
    .getByRole('checkbox', { name: /^Survey/ })
    .first()
    .click();
  await pressButton(page, 'Save resume');
  await pressButton(page, 'Save anyway');
  await expect
    .poll(async () => (await listServerRecords('resume'))[0]?.data.projects.length)
    .toBe(16);
});

test('the Paywall keeps the review when another device used the free resume', async ({ page }) => {
  const { client } = await openImport(page);
  await importText(page);
  await expect(findText(page, 'Cut late shipments by 32%')).toBeVisible();
  await setBehavior(page, 'network', 'offline');
  await client.put('/sync/resume/other', {
    data: buildResume(),
    updatedAt: new Date().toISOString(),
  });
  const pullEvent = page.waitForEvent(
    'requestfinished',
    request => request.method() === 'GET' && request.url().includes('/sync?'),
  );
  await setBehavior(page, 'network', 'online');
  await pullEvent;
  await pressButton(page, 'Save resume');
  await expect(findButton(page, /^Restore/)).toBeVisible();
  await pressButton(page, 'Close');
  await expect(findText(page, 'Cut late shipments by 32%')).toBeVisible();
});

test('a damaged file gets a message that names the cause', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, 'resume.pdf', '%PDF-1.7 truncated');
  await expect(findText(page, /^This file is damaged/)).toBeVisible();
});

test('a file over 10 MB is refused without an upload', async ({ page }) => {
  await openImport(page);
  const urls: string[] = [];
  page.on('request', request => urls.push(request.url()));
  await chooseFile(page, 'resume.pdf', Buffer.alloc(10 * 1024 * 1024 + 1));
  await expect(findText(page, /^This file is over 10 MB/)).toBeVisible();
  expect(urls.filter(url => url.includes('/resume-imports'))).toEqual([]);
});

test('the import needs a connection', async ({ page }) => {
  await openImport(page);
  await setBehavior(page, 'network', 'offline');
  await expect(findText(page, 'Needs a connection')).toBeVisible();
  await expect(findButton(page, 'Choose a file')).toBeDisabled();
});
