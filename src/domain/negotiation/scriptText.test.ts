import { changeAnchor, formatScript, isAnchorInText } from './scriptText';

const buildScript = (anchor, anchorText = '$120,000') => ({
  anchorText,
  sections: {
    opener: 'Hello.',
    anchor,
    justification: 'P75 is $120,000.',
    pushback: ' ',
    close: 'Thanks.',
  },
});

test('changeAnchor rewrites the anchor section and keeps an equal market figure elsewhere', () => {
  expect(changeAnchor(buildScript('I ask $120,000.'), '125000', '$125,000').sections).toMatchObject(
    {
      anchor: 'I ask $125,000.',
      justification: 'P75 is $120,000.',
    },
  );
});

test('changeAnchor keeps a longer amount that starts with the anchor', () => {
  const script = buildScript('I saved $120,000,000, so I ask $120,000.');
  expect(changeAnchor(script, '125000', '$125,000').sections.anchor).toBe(
    'I saved $120,000,000, so I ask $125,000.',
  );
});

test('changeAnchor matches a typed space where the anchor has a no-break space', () => {
  const script = buildScript('I ask CHF 120.000.', 'CHF\u00a0120.000');
  expect(changeAnchor(script, '125000', 'CHF 125,000').sections.anchor).toBe('I ask CHF 125,000.');
});

test.each(['I ask 120k.', 'You offer $120,000 and I ask $120,000.'])(
  'isAnchorInText is false after changing the anchor of "%s"',
  text => {
    expect(isAnchorInText(changeAnchor(buildScript(text), '125000', '$125,000'))).toBe(false);
  },
);

test('formatScript lists the sections with text in speaking order', () => {
  expect(formatScript(buildScript('I ask.'), name => name)).toBe(
    'opener\nHello.\n\nanchor\nI ask.\n\njustification\nP75 is $120,000.\n\nclose\nThanks.',
  );
});
