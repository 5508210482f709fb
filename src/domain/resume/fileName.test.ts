import { buildFileName } from './fileName';

it.each([
  ['Currículo Zoë 2027/01', 'Currículo Zoë 2027-01.pdf'],
  ['CV', 'CV.pdf'],
  ['CV.pdf', 'CV.pdf'],
  ['../a\\b: c?', '-a-b- c-.pdf'],
  ['...', 'Resume.pdf'],
])('names %j as %j', (name, expected) => {
  expect(buildFileName(name, 'pdf')).toBe(expected);
});
