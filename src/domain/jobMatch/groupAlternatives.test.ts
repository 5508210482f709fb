import { bundledDataset } from '../../services/bundledDataset';
import { findMentions } from './findMentions';
import { groupAlternatives } from './groupAlternatives';

const listRequirements = sentence =>
  groupAlternatives(sentence, findMentions(bundledDataset.skills, sentence)).map(names =>
    names.join('|'),
  );

it.each([
  ['AWS or Azure', ['AWS|Azure']],
  ['Python, Java, or Go', ['Python|Java|Go']],
  ['Python or Java or Go', ['Python|Java|Go']],
  ['Python and/or Java', ['Python|Java']],
  ['Python (preferred) or Java', ['Python|Java']],
  ['Python, Zig, Nim or Java', ['Python|Java']],
  ['A BLS certification, or an ACLS card', ['BLS|ACLS']],
  ['Tableau, Looker or similar', ['Tableau|Looker']],
  ['At least one of Python, Java and Go', ['Python|Java|Go']],
  ['One of the following languages: Python, Java', ['Python|Java']],
  ['Postgres or PostgreSQL', ['PostgreSQL']],
  ['SQL and Tableau or Looker', ['SQL', 'Tableau|Looker']],
  ['Python or Java, SQL and Tableau', ['Python|Java', 'SQL', 'Tableau']],
  ['Python or Java, AWS or Azure', ['Python|Java', 'AWS|Azure']],
  ['Write SQL, and publish in Tableau or Looker', ['SQL', 'Tableau|Looker']],
])('reads the choice in %j', (sentence, expected) => {
  expect(listRequirements(sentence)).toEqual(expected);
});

it.each([
  'Python and SQL',
  'Python, SQL',
  'Python/SQL',
  'Python, SQL and a degree or diploma',
  'Python, SQL, 3 or more years in retail',
  'Python for two or more years, with SQL',
  'Python or equivalent, and SQL',
  'Python or equivalent, SQL',
])('reads two requirements in %j', sentence => {
  expect(listRequirements(sentence)).toEqual(['Python', 'SQL']);
});
