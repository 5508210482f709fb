import { randomUUID } from 'node:crypto';
import { buildJob, buildResume } from '../../../test/resumeFactories';
import { listLongBullets, replaceBullet, splitSentences } from './longBullets';

const buildResumeWithBullets = bullets => buildResume({ experience: [buildJob({ bullets })] });

it('lists a bullet of 201 characters, and none of 200', () => {
  const resume = buildResumeWithBullets(['x'.repeat(200), 'y'.repeat(201)]);
  expect(listLongBullets(resume)).toMatchObject([{ id: 'job-1', kind: 'experience' }]);
});

it('splits at the end of a sentence, and not at an abbreviation', () => {
  expect(splitSentences('Led Acme Inc. Sales in the U.S. Midwest. Cut costs 5%; hired 3')).toEqual([
    'Led Acme Inc. Sales in the U.S. Midwest.',
    'Cut costs 5%',
    'hired 3',
  ]);
});

it('does not split at a line break inside a sentence', () => {
  expect(splitSentences('Cut costs\nby 5%')).toEqual(['Cut costs by 5%']);
});

it('replaces a bullet at its index', () => {
  const resume = buildResumeWithBullets(['Long', 'Last']);
  replaceBullet(resume, 'job-0', ['First', 'Second'], randomUUID);
  expect(resume.experience[0].bullets.map(bullet => bullet.text)).toEqual([
    'First',
    'Second',
    'Last',
  ]);
});
