import { seedAccount } from '../dev/devServerClient';
import { printPdf } from '../scripts/printPdf';
import { readJsonResume } from '../src/domain/resume/jsonResume/readJsonResume';
import { writeJsonResume } from '../src/domain/resume/jsonResume/writeJsonResume';
import { renderDocument } from '../src/domain/resume/render/renderDocument';
import { renderPlainText } from '../src/domain/resume/render/renderPlainText';
import { TEMPLATE_IDS } from '../src/domain/resume/templates';
import { buildCompleteResume, buildLongResume } from '../test/resumeFactories';
import { createEmail, expect, getApiUrl, test } from './support/app';

/** Settings that a printed resume does not show as text. */
const UNPRINTED_KEYS = ['name', 'templateId', 'paperSize', 'sections', 'jobPosting'];

const omitKeys = (resume, keys: string[]) =>
  JSON.parse(JSON.stringify(resume, (key, value) => (keys.includes(key) ? undefined : value)));

async function expectRoundTrip(resume, file: Buffer | string, ignoredKeys: string[] = []) {
  const client = await seedAccount(getApiUrl(), {
    email: createEmail(),
    isPro: false,
    records: [],
  });
  const content = Buffer.from(file).toString('base64');
  const { data } = await client.post('/resume-imports', { encoding: 'base64', content });
  const imported = readJsonResume(data.resume, () => 'id');
  const keys = ['id', ...ignoredKeys];
  expect(omitKeys(imported.resume, keys)).toEqual(omitKeys(resume, keys));
  expect([...data.unplacedTexts, ...imported.omittedValues]).toEqual([]);
}

for (const templateId of TEMPLATE_IDS) {
  test(`every field returns from a PDF in the ${templateId} template`, async ({ browser }) => {
    const resume = { ...buildCompleteResume(), templateId };
    await expectRoundTrip(
      resume,
      await printPdf(browser, renderDocument(resume).html),
      UNPRINTED_KEYS,
    );
  });
}

test('15 jobs with wrapped bullets return from a PDF of several pages', async ({ browser }) => {
  const resume = buildLongResume(15, 4);
  await expectRoundTrip(
    resume,
    await printPdf(browser, renderDocument(resume).html),
    UNPRINTED_KEYS,
  );
});

test('every field returns from the plain text export', async () => {
  const resume = buildCompleteResume();
  await expectRoundTrip(resume, renderPlainText(resume), UNPRINTED_KEYS);
});

test('every field and setting returns from the JSON Resume export', async () => {
  const resume = { ...buildCompleteResume(), templateId: 'bold' as const, jobPosting: 'ICU nurse' };
  await expectRoundTrip(resume, JSON.stringify(writeJsonResume(resume)));
});
