import { buildFreeResumeRecords } from '../../dev/demo/resumes';
import { renderPlainText } from '../../src/domain/resume/render/renderPlainText';
import { buildJob } from '../../test/resumeFactories';
import { exhaustAiQuota, setAiBehavior } from '../support/ai';
import { findButton, findInput, findText, pressButton, setBehavior, test } from '../support/app';
import { captureScreen, emulateSafeArea, scrollToText } from '../support/capture';
import {
  chooseFile,
  LONG_BULLET,
  NURSE_POSTING,
  openImport,
  openResume,
  OVERFULL_JSON_RESUME,
} from '../support/resume';

test.beforeEach(({ page }) => emulateSafeArea(page));

const openDemoResume = page => openResume(page, buildFreeResumeRecords()[0].data);

test('AI drafts', async ({ page }) => {
  const { email } = await openDemoResume(page);
  await findButton(page, 'Improve Bullet 2').first().click();
  await findInput(page, 'Can you put a number on it?').fill('12 nurses');
  await captureScreen(page, 'resume-ai-number');
  await pressButton(page, 'Write draft');
  await findButton(page, 'Use draft').waitFor();
  await captureScreen(page, 'resume-ai-bullet', { isMain: true });
  await pressButton(page, 'Keep original');
  await setAiBehavior(email, { behavior: 'hang' });
  await pressButton(page, 'Write summary');
  await captureScreen(page, 'resume-ai-drafting');
  await pressButton(page, 'Cancel');
  await setAiBehavior(email, { behavior: 'invent' });
  await pressButton(page, 'Write summary');
  await findButton(page, 'Retry').waitFor();
  await captureScreen(page, 'resume-ai-refused');
  await setAiBehavior(email);
  await pressButton(page, 'Retry');
  await findButton(page, 'Use draft').waitFor();
  await captureScreen(page, 'resume-ai-summary');
  await pressButton(page, 'Keep original');
  await setBehavior(page, 'network', 'offline');
  await pressButton(page, 'Write summary');
  await captureScreen(page, 'resume-ai-offline');
});

test('AI drafts that cannot start', async ({ page }) => {
  const experience = [buildJob({ title: '', bullets: [`${LONG_BULLET} `.repeat(3)] })];
  await openResume(page, { experience, education: [], summary: '' });
  await pressButton(page, 'Write summary');
  await captureScreen(page, 'resume-ai-no-facts');
  await pressButton(page, 'Close');
  await pressButton(page, 'Improve Bullet 1');
  await captureScreen(page, 'resume-ai-too-long');
});

test('AI drafts at the free limit', async ({ page }) => {
  await exhaustAiQuota(await openResume(page));
  await pressButton(page, 'Write summary');
  await findButton(page, /^Restore/).waitFor();
  await pressButton(page, 'Close');
  await captureScreen(page, 'resume-ai-limit');
});

test('job match', async ({ page }) => {
  await openDemoResume(page);
  await pressButton(page, /^Job match/);
  await captureScreen(page, 'resume-match-empty');
  await findInput(page, 'Job posting').fill('We are hiring a nurse.');
  await pressButton(page, 'See my match');
  await captureScreen(page, 'resume-match-no-score');
  await pressButton(page, 'Change posting');
  await findInput(page, 'Job posting').fill(NURSE_POSTING);
  await pressButton(page, 'See my match');
  await captureScreen(page, 'resume-match', { isMain: true });
  await pressButton(page, 'Add Phlebotomy');
  await captureScreen(page, 'resume-match-confirm');
});

test('import source', async ({ page }) => {
  await openImport(page);
  await captureScreen(page, 'resume-import');
  await setBehavior(page, 'network', 'offline');
  await captureScreen(page, 'resume-import-offline');
  await setBehavior(page, 'network', 'online');
  await chooseFile(page, 'resume.pdf', '%PDF-1.7 truncated');
  await findText(page, /^This file is damaged/).waitFor();
  await captureScreen(page, 'resume-import-failed', { isMain: true });
  await page.getByRole('radio', { name: 'Paste text' }).click();
  await captureScreen(page, 'resume-import-text');
  await page.route('**/resume-imports', () => {});
  await findInput(page, 'Your resume').fill('Zoë Example');
  await pressButton(page, 'Import text');
  await captureScreen(page, 'resume-import-progress');
  await pressButton(page, 'Cancel');
  await page.unroute('**/resume-imports');
  await findInput(page, 'Your resume').fill(renderPlainText(buildFreeResumeRecords()[0].data));
  await pressButton(page, 'Import text');
  await findButton(page, 'Save resume').waitFor();
  await captureScreen(page, 'resume-import-ready');
});

test('import review', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, 'resume.json', OVERFULL_JSON_RESUME);
  await findButton(page, 'Save resume').waitFor();
  await captureScreen(page, 'resume-import-review', { isMain: true });
  await pressButton(page, 'Add to resume');
  await captureScreen(page, 'resume-import-place');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'resume-import-bullet');
  await pressButton(page, 'Done');
  await page.getByRole('checkbox', { name: /Employer 16/ }).click();
  await scrollToText(page, 'Choose what to keep');
  await captureScreen(page, 'resume-import-too-many-jobs');
  await page.getByRole('checkbox', { name: /Employer 16/ }).click();
  await scrollToText(page, 'What we found');
  await captureScreen(page, 'resume-import-content');
  await pressButton(page, 'Save resume');
  await captureScreen(page, 'resume-import-omissions');
});
