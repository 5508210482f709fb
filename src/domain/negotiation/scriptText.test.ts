import { formatScript } from './scriptText';

test('formatScript lists the sections with text in speaking order', () => {
  const sections = {
    close: 'Thanks.',
    opener: 'Hello.',
    anchor: 'I ask.',
    justification: 'The market.',
    pushback: ' ',
  };
  expect(formatScript({ sections }, name => name)).toBe(
    'opener\nHello.\n\nanchor\nI ask.\n\njustification\nThe market.\n\nclose\nThanks.',
  );
});
