import { buildFreeResumeRecords, buildProResumeRecords } from '../../dev/demo/resumes';
import { buildJob, buildLongResume, buildResume } from '../../test/resumeFactories';
import {
  findInput,
  findText,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  test,
} from '../support/app';
import { captureScreen, emulateSafeArea, scrollToText } from '../support/capture';
import { LONG_BULLET, openResume } from '../support/resume';

test.beforeEach(({ page }) => emulateSafeArea(page));

async function openDemoResume(page) {
  await openSignedInApp(page, { records: buildFreeResumeRecords() });
  await openTab(page, 'Resumes');
  await findText(page, 'ICU nurse resume').click();
}

test('new resume', async ({ page }) => {
  await openSignedInApp(page);
  await openTab(page, 'Resumes');
  await captureScreen(page, 'resumes-empty');
  await pressButton(page, 'New resume');
  await captureScreen(page, 'resume-templates', { isMain: true });
  await page.getByRole('radio', { name: 'Executive' }).click();
  await pressButton(page, 'Preview');
  await captureScreen(page, 'resume-template-locked');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Clean' }).click();
  await pressButton(page, 'Use Clean');
  await captureScreen(page, 'resume-editor-new');
  await pressButton(page, /^ATS check/);
  await captureScreen(page, 'resume-check', { isMain: true });
});

test('editor and export', async ({ page }) => {
  await openDemoResume(page);
  await captureScreen(page, 'resume-editor', { isMain: true });
  await findText(page, 'Paper size').scrollIntoViewIfNeeded();
  await captureScreen(page, 'resume-editor-end', { isMain: true });
  await pressButton(page, 'Preview');
  await findText(page, '1-page PDF').waitFor();
  await captureScreen(page, 'resume-preview', { isMain: true });
  await setBehavior(page, 'pdfExport', 'fail');
  await pressButton(page, 'Export PDF');
  await captureScreen(page, 'resume-export-failed');
  await setBehavior(page, 'pdfExport', 'slow');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'resume-export-progress');
});

test('page count', async ({ page }) => {
  await openResume(page, buildLongResume(7, 4));
  await setBehavior(page, 'pdfExport', 'fail');
  await pressButton(page, 'Preview');
  await captureScreen(page, 'resume-preview-no-count');
  await pressButton(page, 'Edit');
  await setBehavior(page, 'pdfExport', 'slow');
  await pressButton(page, 'Preview');
  await captureScreen(page, 'resume-preview-counting');
  await findText(page, /^\d-page PDF$/).waitFor();
  await captureScreen(page, 'resume-preview-long');
});

test('long bullet', async ({ page }) => {
  await openResume(page, { experience: [buildJob({ bullets: [LONG_BULLET] })] });
  await scrollToText(page, 'Charge Nurse');
  await captureScreen(page, 'resume-editor-long-bullet', { isMain: true });
  await pressButton(page, /^ATS check/);
  await captureScreen(page, 'resume-check-long-bullet');
  await pressButton(page, 'Done');
  await pressButton(page, 'Export PDF');
  await captureScreen(page, 'resume-export-long-bullets', { isMain: true });
  await pressButton(page, 'Edit bullet');
  await findInput(page, 'Job title').waitFor();
  await pressButton(page, 'Split into 2 bullets');
  await pressButton(page, 'Done');
  await findText(page, 'ATS check passed').evaluate(element =>
    element.scrollIntoView({ block: 'end' }),
  );
  await captureScreen(page, 'resume-editor-passed');
});

test('ATS findings with a fix button', async ({ page }) => {
  const olderJob = buildJob({ id: 'older', start: '2016-01', end: '2018-01', isCurrent: false });
  const sections = buildResume().sections.map(section =>
    section.kind === 'experience' ? { ...section, heading: 'My journey' } : section,
  );
  await openResume(page, { sections, experience: [olderJob, buildJob()] });
  await pressButton(page, /^ATS check/);
  await captureScreen(page, 'resume-check-fixes');
  await pressButton(page, 'Sort newest first');
  await pressButton(page, 'Use “Experience”');
  await captureScreen(page, 'resume-check-passed');
  await pressButton(page, 'Done');
  await pressButton(page, 'Edit Summary');
  await captureScreen(page, 'resume-section-summary');
});

test('a resume in a locked template', async ({ page }) => {
  await openResume(page, { templateId: 'modern' });
  await findText(page, '1-page PDF').waitFor();
  await captureScreen(page, 'resume-read-only-template');
  await pressButton(page, 'Change template');
  await captureScreen(page, 'resume-templates-change');
});

test('empty section and a field over its limit', async ({ page }) => {
  await openResume(page, { education: [] });
  await pressButton(page, /^Education/);
  await captureScreen(page, 'resume-section-empty');
  await pressButton(page, 'Add education');
  await findInput(page, 'School').fill('University '.repeat(46));
  await captureScreen(page, 'resume-item-too-long');
  await pressButton(page, 'Done');
  await captureScreen(page, 'resume-item-discard');
});

test('a resume that another device locks, then deletes', async ({ page }) => {
  const { client } = await openResume(page);
  const pullVersion = async data => {
    await setBehavior(page, 'network', 'offline');
    await client.put('/sync/resume/a', { data, updatedAt: new Date().toISOString() });
    await setBehavior(page, 'network', 'online');
  };
  await pullVersion(buildResume({ templateId: 'modern' }));
  await findText(page, 'This resume is read-only').waitFor();
  await captureScreen(page, 'resume-editor-locked');
  await pullVersion(null);
  await findText(page, 'This resume was deleted').waitFor();
  await captureScreen(page, 'resume-editor-deleted');
});

test('editor forms', async ({ page }) => {
  await openDemoResume(page);
  await pressButton(page, /^Contact/);
  await pressButton(page, 'Add link');
  await captureScreen(page, 'resume-contact');
  await pressButton(page, 'Done');
  await pressButton(page, 'Edit Experience');
  await captureScreen(page, 'resume-section');
  await pressButton(page, /^Charge Nurse/);
  await captureScreen(page, 'resume-item', { isMain: true });
  await pressButton(page, /^End date:/);
  await captureScreen(page, 'resume-year-picker');
  await page.getByRole('radio', { name: '2024' }).click();
  await captureScreen(page, 'resume-month-picker');
  await page.getByRole('radio', { name: 'Jun' }).click();
  await pressButton(page, 'Add bullet');
  await captureScreen(page, 'resume-item-bullets');
  await pressButton(page, 'Done');
  await pressButton(page, 'Done');
  await pressButton(page, /^Skills/);
  await captureScreen(page, 'resume-skills');
  await pressButton(page, 'Done');
  await pressButton(page, /^Sections/);
  await captureScreen(page, 'resume-sections', { isMain: true });
});

test('resume list after a downgrade', async ({ page }) => {
  await openSignedInApp(page, { records: buildProResumeRecords() });
  await openTab(page, 'Resumes');
  await captureScreen(page, 'resumes', { isMain: true });
  await pressButton(page, 'More options for General resume');
  await captureScreen(page, 'resume-menu');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'resume-rename');
  await pressButton(page, 'Close');
  await findText(page, 'Platform roles').click();
  await findText(page, '1-page PDF').waitFor();
  await captureScreen(page, 'resume-read-only', { isMain: true });
});
