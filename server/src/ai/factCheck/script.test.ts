import { expect, it } from 'vitest';
import { buildScriptFacts } from '../../../test/aiFactories.ts';
import { checkScript, restoreAnchorSpacing } from './script.ts';

const buildDraft = (overrides = {}) => ({
  opener: 'Thank you for the offer from Contoso.',
  anchor: "I'm looking for $121,000.",
  justification: 'The 75th percentile in Chicago is $120,600.',
  pushback: 'Could we discuss equity?',
  close: 'Please send it in writing.',
  ...overrides,
});

it.each([
  { justification: 'I cut reporting time by 18 percent with SQL.' },
  { justification: 'The offer of $105k is just above the median.' },
  { pushback: 'One option is a review in six months.' },
  { pushback: "I'd rather discuss the role than my current salary." },
  { opener: 'I was glad to have received an offer from Contoso.' },
])('accepts %o', section => {
  expect(checkScript(buildDraft(section), buildScriptFacts())).toEqual([]);
});

it.each([
  ['an amount that was not given', { pushback: 'I could accept $115,000.' }],
  ['a calculated percentage', { justification: 'That is 15% more.' }],
  ['a missing anchor', { anchor: "I'm looking for more." }],
  ['a reformatted anchor', { anchor: "I'm looking for $121k." }],
  ['a repeated anchor', { anchor: 'I ask for $121,000. $121,000 is fair.' }],
  ['the anchor in another section', { close: 'At $121,000 I will sign.' }],
  ['a competing offer', { pushback: 'I have another offer.' }],
  ['current pay', { justification: 'I currently earn $100,000.' }],
  ['an achievement', { justification: 'I led the migration of our billing system.' }],
  ['years of experience', { justification: 'I have ten years of experience.' }],
  ['a credential', { justification: 'I hold an MBA.' }],
])('refuses %s', (_name, section) => {
  expect(checkScript(buildDraft(section), buildScriptFacts())).not.toEqual([]);
});

it('accepts a competing offer that was given', () => {
  const facts = buildScriptFacts({ competingOffer: { company: 'Fabrikam', base: '$112,000' } });
  const draft = buildDraft({ pushback: 'I have another offer: $112,000 at Fabrikam.' });
  expect(checkScript(draft, facts)).toEqual([]);
});

it('accepts current pay in a raise request', () => {
  const facts = buildScriptFacts({ purpose: 'raise', currentPay: '$93,600' });
  expect(checkScript(buildDraft({ opener: 'I currently earn $93,600.' }), facts)).toEqual([]);
});

it('refuses an offer in a raise request without a competing offer', () => {
  const facts = buildScriptFacts({ purpose: 'raise', currentPay: null });
  expect(checkScript(buildDraft({ opener: 'I have an offer.' }), facts)).not.toEqual([]);
});

it('restores the no-break space of the anchor', () => {
  const facts = buildScriptFacts({ anchor: 'CHF\u00a0121’000' });
  const draft = restoreAnchorSpacing(buildDraft({ anchor: 'I ask CHF 121’000.' }), facts);
  expect(draft.anchor).toBe('I ask CHF\u00a0121’000.');
});
