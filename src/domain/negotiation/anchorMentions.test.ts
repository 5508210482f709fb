import { changeAnchor, findAnchorMentions, getExcerpt, isAnchorInText } from './anchorMentions';

const SEPARATORS = { decimalSeparator: '.', groupingSeparator: ',' };
const NEW_ANCHOR = { anchorAmount: '125000', numberText: '125,000' };

const buildScript = (sections, overrides = {}) => ({
  anchorAmount: '120000',
  anchorText: '$120,000',
  sections: {
    opener: '',
    anchor: 'I ask $120,000.',
    justification: '',
    pushback: '',
    close: '',
    ...sections,
  },
  ...overrides,
});

function changeEveryMention(script, newAnchor = NEW_ANCHOR) {
  const { certain, ambiguous } = findAnchorMentions(script, SEPARATORS);
  return changeAnchor(script, newAnchor, [...certain, ...ambiguous]);
}

test('the only mention in the anchor section is certain', () => {
  expect(findAnchorMentions(buildScript({}), SEPARATORS)).toMatchObject({
    certain: [{ sectionName: 'anchor' }],
    ambiguous: [],
  });
});

test('a mention in another section is ambiguous', () => {
  const script = buildScript({ close: 'At $120,000 I will sign.' });
  expect(findAnchorMentions(script, SEPARATORS).ambiguous).toMatchObject([
    { sectionName: 'close' },
  ]);
});

test('two mentions in the anchor section are both ambiguous', () => {
  const script = buildScript({ anchor: 'You offer $120,000 and I ask $120,000.' });
  expect(findAnchorMentions(script, SEPARATORS).ambiguous).toHaveLength(2);
});

test.each([
  ['The 75th percentile is $120,000.', 'The 75th percentile is $120,000.'],
  ['The median is $120,000, so I ask $120,000.', 'The median is $120,000, so I ask $125,000.'],
  ['I saved $120,000,000.', 'I saved $120,000,000.'],
  ['I need 120k, yes, $120000.', 'I need 125,000, yes, $125,000.'],
  ['I need CHF 120.000.', 'I need CHF 125,000.'],
])('changing every mention turns "%s" into "%s"', (close, expected) => {
  expect(changeEveryMention(buildScript({ close })).sections.close).toBe(expected);
});

test('an hourly anchor keeps its symbol and period', () => {
  const script = buildScript(
    { anchor: 'I ask $50 an hour, for 50% more beds.' },
    { anchorAmount: '104000', anchorText: '$50 an hour', payPeriod: 'hour' },
  );
  expect(changeEveryMention(script, { anchorAmount: '109200', numberText: '52.50' })).toMatchObject(
    {
      anchorText: '$52.50 an hour',
      sections: { anchor: 'I ask $52.50 an hour, for 50% more beds.' },
    },
  );
});

test('isAnchorInText is false when the anchor section has another amount', () => {
  expect(isAnchorInText(buildScript({ anchor: 'I ask $118,000.' }), SEPARATORS)).toBe(false);
});

test('getExcerpt shortens the text around a mention', () => {
  const script = buildScript({
    close: 'Thank you for your time. If we can reach $120,000, I will sign this week.',
  });
  const [mention] = findAnchorMentions(script, SEPARATORS).ambiguous;
  expect(getExcerpt(script, mention)).toBe('…your time. If we can reach $120,000, I will sign…');
});
