import { markChanges } from './markChanges';

const original = 'Was in charge of checkout, sales up 1,200';
const draft = 'Led checkout and raised sales 1,250';

it('marks whole words and numbers', () => {
  const changes = markChanges(draft, original).filter(segment => segment.isChanged);
  expect(changes.map(segment => segment.text.trim())).toEqual(['Led', 'and raised', '1,250']);
});

it('keeps the punctuation of the marked text', () => {
  const segments = markChanges(original, draft);
  expect(segments.map(segment => segment.text).join('')).toBe(original);
});
