import { bundledDataset } from '../../services/bundledDataset';
import { matchJob, MAX_POSTING_LENGTH } from './matchJob';

const NURSE_POSTING = `Night shift opening
Responsibilities
- Wound care and triage
Requirements:
- Active RN license
- BLS
Preferred qualifications
- Experience with Epic`;

const runMatch = (posting, resume = {}) =>
  matchJob(bundledDataset, posting, { text: '', skills: [], ...resume }).match;
const listNames = requirements => requirements.map(({ names }) => names.join(' or '));
const listMissingNames = (posting, resume) =>
  listNames(runMatch(posting, resume).missingRequirements);

it('orders skills as required, described, then preferred', () => {
  expect(listMissingNames(NURSE_POSTING)).toEqual([
    'RN license',
    'BLS',
    'Wound care',
    'Triage',
    'Epic',
  ]);
});

it('ranks a repeated skill above a single mention', () => {
  expect(listMissingNames('Python, SQL and Tableau. You write SQL daily.')[0]).toBe('SQL');
});

it('lets a sentence override its section', () => {
  expect(listMissingNames('Requirements\nFigma is a plus. SEO')).toEqual(['SEO', 'Figma']);
});

it('does not read "a plus" inside "data plus"', () => {
  expect(listMissingNames('Requirements\nFigma data plus reports. SEO')).toEqual(['Figma', 'SEO']);
});

it('ranks general skills last', () => {
  expect(listMissingNames('Teamwork is required.\nYou run SEO.')).toEqual(['SEO', 'Teamwork']);
});

it('scores the weighted share of the skills in the text and the skill list', () => {
  const match = runMatch(NURSE_POSTING, {
    text: 'Registered Nurse',
    skills: ['basic life support'],
  });
  expect(listNames(match.matchedRequirements)).toEqual(['RN license', 'BLS']);
  expect(match.score).toBe(54); // (3 + 3) of (3 + 3 + 2 + 2 + 1)
});

it('scores 100 when every skill is matched through an alias', () => {
  const resume = { skills: ['Google Analytics 4', 'search engine optimization', 'AdWords'] };
  expect(runMatch('You own GA4, SEO and Google Ads.', resume).score).toBe(100);
});

it('scores 100 with one skill of each choice', () => {
  expect(
    runMatch('AWS or Azure. Python or Java. SQL', { skills: ['Azure', 'Python', 'SQL'] }).score,
  ).toBe(100);
});

it('counts a missing choice as one requirement', () => {
  expect(runMatch('AWS or Azure. Python. SQL', { skills: ['Python', 'SQL'] }).score).toBe(66);
});

it('counts a choice that is repeated in another order once', () => {
  expect(listMissingNames('AWS or Azure. Azure or AWS')).toEqual(['AWS or Azure']);
});

it('still asks for a skill that is also named outside its choice', () => {
  expect(listMissingNames('AWS or Azure. AWS is required', { skills: ['Azure'] })).toEqual(['AWS']);
});

it('accepts an ambiguous name in the skill list', () => {
  expect(listMissingNames('Go, R and C', { skills: ['go', 'r'] })).toEqual(['C']);
});

it('takes a narrower skill as evidence of the wider one', () => {
  expect(listMissingNames('SQL', { skills: ['Postgres'] })).toEqual([]);
});

it('does not take a wider skill as evidence of a narrower one', () => {
  expect(listMissingNames('Postgres', { skills: ['SQL'] })).toEqual(['PostgreSQL']);
});

it.each(['', 'Python and SQL', 'Teamwork, leadership, time management and Excel'])(
  'gives no score for %j, which names too few skills',
  posting => {
    expect(runMatch(posting).score).toBeNull();
  },
);

it.each([
  'Benefits\n- Coaching and Spanish classes',
  'About Acme\nWe lead in machine learning.',
  'We offer financial planning and coaching.',
  'As an equal opportunity employer we value fair recruiting.',
])('ignores the boilerplate %j', text => {
  expect(listMissingNames(`You write SQL.\n${text}`)).toEqual(['SQL']);
});

it.each(['Qualifications', 'We are looking for an analyst.'])(
  'reads on after boilerplate from %j',
  line => {
    expect(listMissingNames(`About us\nWe make tea.\n${line}\nSQL`)).toEqual(['SQL']);
  },
);

it('does not read "Benefits administration" as a heading', () => {
  expect(listMissingNames('Benefits administration\nPayroll')).toEqual([
    'Benefits administration',
    'Payroll',
  ]);
});

it('gives the same result for CRLF line endings', () => {
  expect(runMatch(NURSE_POSTING.replaceAll('\n', '\r\n'))).toEqual(runMatch(NURSE_POSTING));
});

it('accepts a posting at the length limit', () => {
  expect(listMissingNames('SQL'.padStart(MAX_POSTING_LENGTH))).toEqual(['SQL']);
});

it('refuses a posting over the length limit', () => {
  const posting = 'a'.repeat(MAX_POSTING_LENGTH + 1);
  expect(matchJob(bundledDataset, posting, { text: '', skills: [] })).toEqual({
    error: 'postingTooLong',
  });
});
