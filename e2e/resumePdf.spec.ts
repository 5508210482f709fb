import { expect, test } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import { printPdf } from '../scripts/printPdf';
import { createBlankResume } from '../src/domain/resume/createResume';
import { getPaperSize } from '../src/domain/resume/paperSizes';
import { renderDocument } from '../src/domain/resume/render/renderDocument';
import { TEMPLATE_IDS, TEMPLATES } from '../src/domain/resume/templates';
import {
  buildCompleteResume,
  buildContact,
  buildJob,
  buildLongResume,
  buildResume,
} from '../test/resumeFactories';

async function printResume(browser, resume) {
  const pdf = await getDocumentProxy(
    new Uint8Array(await printPdf(browser, renderDocument(resume).html)),
  );
  const pages = (await extractText(pdf)).text.map(text => text.replace(/\s+/g, ' ').trim());
  const firstPage = await pdf.getPage(1);
  // By default, pdf.js expands ligature code points, which a resume parser may not do.
  const { items } = await firstPage.getTextContent({ disableNormalization: true });
  return {
    pages,
    text: pages.join(' '),
    textRuns: items.map(item => item.str.trim()),
    size: firstPage.view.slice(2).map(Math.round),
  };
}

/** The texts that do not occur in `text` after the one before them. */
function listMissingTexts(text, expectedTexts) {
  let offset = 0;
  return expectedTexts.filter(expected => {
    const index = text.indexOf(expected, offset);
    if (index >= 0) offset = index + expected.length;
    return index < 0;
  });
}

function listCompleteResumeTexts(layout) {
  const orderHeader = (title, organization, location, dates, isAffiliation = true) =>
    ({
      titleFirst: [title, dates, organization, location],
      organizationFirst: isAffiliation
        ? [organization, dates, title, location]
        : [title, dates, organization],
    })[layout] ?? [title, organization, location, dates];
  const dates = 'Feb 2018 – 2019';
  return [
    ['Sample Nurse', 'Registered Nurse', 'nurse@example.com', '(312) 555-0100', 'Chicago, IL'],
    ['example.com/portfolio', 'Registry: https://example.org/nurse'],
    ['SUMMARY', 'Nurse with 7 years in intensive care.', 'EXPERIENCE'],
    orderHeader('Charge Nurse', 'Example Hospital', 'Evanston, IL', 'Mar 2021 – Present'),
    [
      'A unit of 20 beds.',
      '• Cut wait times by 20%',
      '• Trained 8 graduates',
      'example.com/hospital',
    ],
    orderHeader('Staff Nurse', 'Example Clinic', '', dates),
    ['• Triaged 45 patients a shift', '• Ran 3 audits', 'EDUCATION'],
    orderHeader('BSN, Nursing', 'Example University', 'Urbana, IL', dates),
    ['GPA: 3.8', 'Honors program.', '• Pharmacology', 'example.edu'],
    ['SKILLS', 'Clinical (Expert): Triage, Wound care', 'CERTIFICATIONS'],
    orderHeader('CCRN', 'AACN', '', 'Apr 2023', false),
    ['example.org/ccrn', 'PROJECTS'],
    orderHeader('Sepsis checklist', 'Quality board', '', dates, false),
    ['A bedside tool.', 'Lean', '• Adopted on 6 wards', 'example.org/sepsis'],
    ['LANGUAGES', 'Spanish: Fluent', 'VOLUNTEERING'],
    orderHeader('Medic', 'Example Marathon', '', dates),
    ['Finish line tent.', '• Treated runners', 'example.org/run', 'AWARDS'],
    orderHeader('Care Award', 'Nursing council', '', '2022', false),
    ['Chosen by patients.', 'PUBLICATIONS'],
    orderHeader('Faster screening', 'Example Journal', '', 'Sep 2024', false),
    ['A cohort study.', 'example.org/paper'],
  ].flat();
}

for (const templateId of TEMPLATE_IDS) {
  test(`${templateId} holds every field in reading order`, async ({ browser }) => {
    const { text } = await printResume(browser, { ...buildCompleteResume(), templateId });
    expect(
      listMissingTexts(text, listCompleteResumeTexts(TEMPLATES[templateId].itemLayout)),
    ).toEqual([]);
  });

  test(`${templateId} prints each value unchanged, as its own text run`, async ({ browser }) => {
    const bullets = ['Certified office workflow', 'Kept churn <2% in R&D <b>'];
    const { textRuns } = await printResume(
      browser,
      buildResume({
        templateId,
        contact: buildContact({ fullName: 'Łucja Żak', headline: 'Мария Иванова' }),
        experience: [buildJob({ bullets })],
      }),
    );
    const jobHeader = ['Charge Nurse', 'Example Hospital', 'Mar 2021 – Present'];
    expect(textRuns.map(run => run.replace('• ', ''))).toEqual(
      expect.arrayContaining(['Łucja Żak', 'Мария Иванова', 'SUMMARY', ...jobHeader, ...bullets]),
    );
  });
}

test('7 jobs of 4 bullets fill two or more pages with every bullet', async ({ browser }) => {
  const resume = buildLongResume(7, 4);
  const { pages, text } = await printResume(browser, resume);
  const bullets = resume.experience.flatMap(job => job.bullets.map(bullet => bullet.text));
  expect(pages.length).toBeGreaterThanOrEqual(2);
  expect(listMissingTexts(text, bullets)).toEqual([]);
});

test('a heading stays with its first item at the end of a page', async ({ browser }) => {
  const pageIndexes = new Set();
  for (let bulletCount = 26; bulletCount <= 34; bulletCount += 1) {
    const experience = [buildJob({ bullets: Array(bulletCount).fill('Cut costs by 5%') })];
    const { pages } = await printResume(browser, buildResume({ experience }));
    const pageIndex = pages.findIndex(page => page.includes('EDUCATION'));
    expect(pages[pageIndex]).toContain('EDUCATION Example University BSN');
    pageIndexes.add(pageIndex);
  }
  expect([...pageIndexes]).toEqual([0, 1]);
});

test('the last bullet of a job never starts a page alone', async ({ browser }) => {
  const secondPages = [];
  for (let bulletCount = 30; bulletCount <= 34; bulletCount += 1) {
    const experience = [buildJob({ bullets: Array(bulletCount).fill('Cut costs by 5%') })];
    secondPages.push((await printResume(browser, buildResume({ experience }))).pages[1]);
  }
  const bulletCounts = secondPages.map(page => page.split('•').length - 1);
  expect(bulletCounts).toEqual(expect.arrayContaining([0, 2]));
  expect(bulletCounts).not.toContain(1);
});

for (const [country, expectedSize] of [
  ['GBR', [595, 842]],
  ['USA', [612, 792]],
] as const) {
  test(`a one-line resume for ${country} is one page of its paper size`, async ({ browser }) => {
    const resume = { ...createBlankResume(), summary: 'Nurse', paperSize: getPaperSize(country) };
    const { pages, size } = await printResume(browser, resume);
    expect({ pageCount: pages.length, size }).toEqual({ pageCount: 1, size: expectedSize });
  });
}
