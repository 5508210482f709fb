import { randomUUID } from 'node:crypto';
import { buildJob } from '../../../test/resumeFactories';
import { parseKeywords, setBulletText } from './edits';

it.each([
  ['• One\n• Two\r\n- Three', ['One', 'Two', 'Three', 'Last']],
  ['A line that\nwrapped', ['A line that\nwrapped', 'Last']],
  ['-5% churn ', ['-5% churn ', 'Last']],
])('stores the pasted text %j as bullets', (text, expected) => {
  const job = buildJob({ bullets: ['', 'Last'] });
  setBulletText(job, 'job-0', text, randomUUID);
  expect(job.bullets.map(bullet => bullet.text)).toEqual(expected);
});

it('keeps a pasted list in one bullet when the job has no room', () => {
  const job = buildJob({ bullets: Array(50).fill('') });
  setBulletText(job, 'job-0', '• One\n• Two', randomUUID);
  expect(job.bullets[0].text).toBe('• One\n• Two');
});

it('splits keywords outside parentheses only', () => {
  expect(parseKeywords('Excel (pivots, macros); SQL,\nC++,')).toEqual([
    'Excel (pivots, macros)',
    'SQL',
    'C++',
  ]);
});
