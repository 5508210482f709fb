import { buildResume } from '../../../../test/resumeFactories';
import { writeJsonResume } from '../jsonResume/writeJsonResume';
import { isTooLargeToSync } from '../limits';
import { renderPlainText } from '../render/renderPlainText';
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
const buildReview = (resume, unplacedTexts = [], format = 'pdf') =>
  createReview({ format, resume, unplacedTexts }, settings, createId);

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

  it.each([
    ['json', 'interests', 'Interests'],
    ['json', 'work › startDate', 'Experience › Start date'],
    ['json', 'basics › image', 'Image'],
    ['pdf', 'work with NGOs', 'Work with NGOs'],
  ])('shows the %s heading %j as %j', (format, heading, expected) => {
    const { pendingTexts } = buildReview({}, [{ heading, text: 'Chess' }], format);
    expect(pendingTexts[0].heading).toBe(expected);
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
