import type { ScriptDraft, ScriptFacts } from '../schemas.ts';
import { describeUnsupportedFact } from './describeUnsupportedFact.ts';
import { extractNumbers, type NumberFact } from './extractNumbers.ts';
import { extractWordKeys, findUnsupportedNames } from './names.ts';
import { findUnsupportedNumbers, isSameNumber } from './numbers.ts';

const PERCENTILE_NAMES = '25th, 50th, 75th, 90th, P25, P50, P75, P90';
const SCHEDULE_UNITS = new Set<string | null>(['minute', 'hour', 'day', 'week', 'month']);
const MIN_SHARED_WORD_COUNT = 2;

const COMPETING_OFFER =
  /\b(?:(?:another|other|competing|rival|second|outside|external|multiple|several|higher|better) (?:job |written )?offers?|offers? (?:elsewhere|from (?:another|other|a) )|interviewing|(?:another|other) (?:compan|employer|firm)\w+ (?:is|are|has|have) (?:offer|made|approach))/i;
const ANY_OFFER = /\b(?:an offer|offers from|been offered)\b/i;
const CURRENT_PAY =
  /\b(?:my (?:current|present|last|previous) (?:base|pay|salary|compensation|package|employer pays)|I(?:['’]m| am)? (?:currently|now) (?:earn|mak|paid|on|at)|I(?:['’]m| am)? (?:earn|earning|paid)\b)/i;
const ACHIEVEMENT_CLAIM =
  /\bI(?:['’]ve| have)? (?:\w+ly |also )?(?:led|built|grew|grown|cut|won|ran|drove|driven|launched|shipped|delivered|increased|reduced|saved|managed|improved|exceeded|created|designed|developed|mentored|trained|closed|generated|implemented|spearheaded|achieved)\b.*/i;

function listAmountsExceptAnchor(facts: ScriptFacts): string[] {
  const ownAmount = facts.purpose === 'offer' ? facts.offerBase : facts.currentPay;
  return [...Object.values(facts.market), ownAmount ?? '', facts.competingOffer?.base ?? ''];
}

function listTextSources(facts: ScriptFacts): string[] {
  return [
    PERCENTILE_NAMES,
    facts.title,
    facts.level,
    facts.city,
    facts.purpose === 'offer' ? facts.company : '',
    facts.competingOffer?.company ?? '',
    ...facts.skills,
    ...facts.achievements,
  ];
}

/** "One more thing" and "a review in six months" claim nothing about the user or the market. */
function isConversational({ text, unit }: NumberFact): boolean {
  return SCHEDULE_UNITS.has(unit) || (unit === null && text.toLowerCase() === 'one');
}

function checkSection(name: string, text: string, facts: ScriptFacts): string[] {
  // An anchor in another section would be outdated after the user edits it.
  const anchor = name === 'anchor' ? facts.anchor : '';
  const sources = [anchor, ...listAmountsExceptAnchor(facts), ...listTextSources(facts)];
  const numbers = findUnsupportedNumbers(text, sources)
    .filter(number => name === 'justification' || !isConversational(number))
    .map(number => `"${number.text}" is not allowed in the ${name} section`);
  const names = findUnsupportedNames(text, [facts.anchor, ...sources]);
  return [...numbers, ...names.map(describeUnsupportedFact)];
}

function checkAnchor(text: string, anchor: string): string[] {
  const anchorNumbers = extractNumbers(anchor);
  const mentions = extractNumbers(text).filter(number =>
    anchorNumbers.some(anchorNumber => isSameNumber(number, anchorNumber)),
  );
  return mentions.length === 1 && text.includes(anchor)
    ? []
    : [`The anchor section must contain "${anchor}" exactly once`];
}

function isSupportedClaim(claim: string, achievements: string[]): boolean {
  const claimKeys = new Set(extractWordKeys(claim).filter(key => key.length > 3));
  return achievements.some(achievement => {
    const keys = new Set(extractWordKeys(achievement).filter(key => key.length > 3));
    const sharedWordCount = [...keys].filter(key => claimKeys.has(key)).length;
    return sharedWordCount >= Math.max(1, Math.min(MIN_SHARED_WORD_COUNT, keys.size - 1));
  });
}

function checkSentence(sentence: string, facts: ScriptFacts): string[] {
  const problems: string[] = [];
  const isCompetingOfferMentioned =
    COMPETING_OFFER.test(sentence) || (facts.purpose === 'raise' && ANY_OFFER.test(sentence));
  if (isCompetingOfferMentioned && !facts.competingOffer) {
    problems.push('The facts contain no competing offer');
  }
  const isCurrentPayWithheld = facts.purpose === 'offer' || facts.currentPay === null;
  if (isCurrentPayWithheld && CURRENT_PAY.test(sentence) && /\d{3}|\dk/i.test(sentence)) {
    problems.push('The script must not state current pay');
  }
  const claim = ACHIEVEMENT_CLAIM.exec(sentence)?.[0];
  if (claim && !isSupportedClaim(claim, facts.achievements)) {
    problems.push(describeUnsupportedFact(claim));
  }
  return problems;
}

export function checkScript(draft: ScriptDraft, facts: ScriptFacts): string[] {
  const sentences = Object.values(draft).flatMap(section => section.split(/(?<=[.!?])\s+/));
  return [
    ...checkAnchor(draft.anchor, facts.anchor),
    ...Object.entries(draft).flatMap(([name, text]) => checkSection(name, text, facts)),
    ...sentences.flatMap(sentence => checkSentence(sentence, facts)),
  ];
}

/** Models write the no-break space of an amount such as `CHF 120’000` as a plain space. */
export function restoreAnchorSpacing(draft: ScriptDraft, { anchor }: ScriptFacts): ScriptDraft {
  return { ...draft, anchor: draft.anchor.split(anchor.replace(/\s/g, ' ')).join(anchor) };
}
