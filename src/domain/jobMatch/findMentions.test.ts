import { bundledDataset } from '../../services/bundledDataset';
import { findMentions } from './findMentions';

const findInLine = line => findMentions(bundledDataset.skills, line).map(mention => mention.name);

it.each([
  ['JS, Postgres and GA4', ['JavaScript', 'PostgreSQL', 'Google Analytics']],
  ['C/C++ or C# on .NET', ['C', 'C++', 'C#', '.NET']],
  ['React Native and Node.js', ['React Native', 'Node.js']],
  ['CI / CD', ['CI/CD']],
  ['Valid driver’s licence', ["Driver's license"]],
  ['Current BLS/ACLS, med-surg background', ['BLS', 'ACLS', 'Medical-surgical nursing']],
  ['Managed vendors and generated leads', ['Vendor management', 'Lead generation']],
  ['İİİ, then Go or Rust', ['Go', 'Rust']],
])('finds the skills of %j', (line, expected) => {
  expect(findInLine(line)).toEqual(expected);
});

it.each([
  ['Our services are written in Go.', 'Go'],
  ['Senior Go Engineer', 'Go'],
  ['• Go', 'Go'],
  ['Languages: Go', 'Go'],
  ['python, go, rust', 'Go'],
  ['Go-based tooling', 'Go'],
  ['You model churn in R every week', 'R'],
  ['Embedded C for sensors', 'C'],
  ['Excel skills are essential', 'Excel'],
  ['proficient in excel', 'Excel'],
  ['Word, Excel and Outlook', 'Word'],
  ['Apps built with Swift', 'Swift'],
  ['Frameworks (e.g. Spring)', 'Spring'],
  ['CAD Drafter', 'CAD'],
])('reads %j as naming %s', (line, expected) => {
  expect(findInLine(line)).toContain(expected);
});

it.each([
  'Go above and beyond',
  'Ready to go?',
  'A Go-getter who supports go-live',
  'To apply: Go to our site',
  'Excel at your work',
  'You will excel in a fast team',
  'Swift action on swift decisions',
  'Taylor Swift',
  'Word of mouth is our best word',
  'Starts in Spring 2027',
  'Based in Silver Spring, MD',
  'Our R&D group',
  'Résumé of John R. Smith',
  'Present to the C-suite',
  'A Series C company in Washington, D.C.',
  'Hepatitis C and Vitamin C',
  'React to alarms',
  'Work with the rest of the team in a safe way',
  'Net income in design studios',
  'github.com/ada or python@example.com',
  'There is NO cold calling',
  'constructor toString __proto__',
])('finds no skill in %j', line => {
  expect(findInLine(line)).toEqual([]);
});

it('does not join words across a comma', () => {
  expect(findInLine('Know our data, entry points and goals')).toEqual([]);
});
