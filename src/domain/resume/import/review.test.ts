import { buildJob, buildResume } from '../../../../test/resumeFactories';
import { writeJsonResume } from '../jsonResume/writeJsonResume';
import { isTooLargeToSync } from '../limits';
import { renderPlainText } from '../render/renderPlainText';
import { listLongBullets, replaceBullet, separateSentences } from './longBullets';
import { listDestinations, placeText } from './placeText';
import {
  createReview,
  excludeItems,
  isWithinStorageLimits,
  listChoosableItems,
  listExcessJobIds,
} from './review';

let idCount = 0;
const createId = () => `id-${(idCount += 1)}`;
const settings = { name: 'New resume', templateId: 'clean', paperSize: 'a4' };
const buildReview = (resume, unplacedTexts = []) =>
  createReview({ format: 'pdf', resume, unplacedTexts }, settings, createId);
const listBulletTexts = resume => resume.experience[0].bullets.map(bullet => bullet.text);

describe('createReview', () => {
  it('holds the jobs past the 15th for the user to choose from', () => {
    const { resume } = buildReview({ work: Array(17).fill({ name: 'Acme' }) });
    expect(listExcessJobIds(resume)).toEqual([resume.experience[15].id, resume.experience[16].id]);
  });

  it('lists unplaced text and omitted values', () => {
    const { pendingTexts } = buildReview({ work: [{ name: 'Acme', startDate: '1850' }] }, [
      { heading: 'Hobbies', text: 'Chess' },
    ]);
    expect(pendingTexts).toMatchObject([
      { heading: 'Hobbies', text: 'Chess', reason: 'unplaced' },
      { heading: 'Experience', text: '1850', reason: 'invalid' },
    ]);
  });

  it('applies the settings to a file from another tool', () => {
    expect(buildReview({}).resume).toMatchObject(settings);
  });

  it('keeps the settings of the app’s own export', () => {
    expect(buildReview(writeJsonResume(buildResume())).resume.name).toBe('Nurse resume');
  });
});

describe('an import over the record limit', () => {
  const { resume } = buildReview({
    work: [{ name: 'Acme' }],
    projects: Array(17).fill({ name: 'Survey', description: 'x'.repeat(9_500) }),
  });

  it('offers the items of every section', () => {
    expect(listChoosableItems(resume, [])).toEqual([...resume.experience, ...resume.projects]);
  });

  it('fits once an item is excluded', () => {
    expect(isTooLargeToSync(excludeItems(resume, [resume.projects[0].id]))).toBe(false);
  });
});

it('offers no choice of items for an import within the limits', () => {
  expect(listChoosableItems(buildResume(), [])).toEqual([]);
});

describe('long bullets', () => {
  it('lists a bullet of 201 characters, and none of 200', () => {
    const job = buildJob({ bullets: ['x'.repeat(200), 'y'.repeat(201)] });
    expect(listLongBullets(buildResume({ experience: [job] }))).toMatchObject([{ id: 'job-1' }]);
  });

  it('separates sentences, and not abbreviations', () => {
    expect(
      separateSentences('Led Acme Inc. Sales in the U.S. Midwest. Cut costs 5%; hired 3'),
    ).toBe('Led Acme Inc. Sales in the U.S. Midwest.\nCut costs 5%\nhired 3');
  });

  it('replaces a bullet in position with one bullet per line', () => {
    const resume = buildResume({ experience: [buildJob({ bullets: ['Long', 'Last'] })] });
    replaceBullet(resume, 'job-0', 'First\n\nSecond', createId);
    expect(listBulletTexts(resume)).toEqual(['First', 'Second', 'Last']);
  });
});

describe('placeText', () => {
  it.each(
    listDestinations(buildReview({ work: [{ name: 'Acme' }] }).resume).map((destination, index) => [
      destination,
      index,
    ]),
  )('prints text that is placed in %j', (_destination, index) => {
    const { resume } = buildReview({ work: [{ name: 'Acme' }] });
    placeText(resume, listDestinations(resume)[index], 'Chess', createId);
    expect(renderPlainText(resume)).toContain('Chess');
  });

  it('offers no contact field that has text', () => {
    expect(listDestinations(buildResume()).map(({ type }) => type)).not.toContain('contact');
  });

  it('exceeds the storage limits with a skill of 501 characters', () => {
    const resume = buildResume();
    placeText(resume, { type: 'section', kind: 'skills' }, 'x'.repeat(501), createId);
    expect(isWithinStorageLimits(resume)).toBe(false);
  });
});
