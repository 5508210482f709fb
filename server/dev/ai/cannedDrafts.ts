import * as v from 'valibot';
import type { DraftKind } from '../../src/ai/aiClient.ts';
import {
  BulletFacts,
  GuidanceFacts,
  MAX_BULLET_LENGTH,
  MAX_SECTION_LENGTH,
  MAX_SUMMARY_LENGTH,
  ScriptFacts,
  SummaryFacts,
  type GuidanceDraft,
  type ScriptDraft,
  type TextDraft,
} from '../../src/ai/schemas.ts';

const STRONGER_OPENINGS: [RegExp, string][] = [
  [/^(?:I )?(?:was )?responsible for\b/i, 'Owned'],
  [/^(?:I )?(?:was )?in charge of\b/i, 'Directed'],
  [/^(?:I )?(?:worked on|helped with)\b/i, 'Contributed to'],
  [/^(?:I )?led team\b/i, 'Led a team'],
  [/^(?:I )?(?:made|built)\b/i, 'Developed'],
  [/^(?:I )?(?:did|handled)\b/i, 'Managed'],
  [/^(?:I )?cut\b/i, 'Reduced'],
  [/^(?:I )?managed\b/i, 'Oversaw'],
];

const formatList = (items: string[]): string => new Intl.ListFormat('en').format(items);
const removeFullStop = (text: string): string => text.replace(/\.$/, '');

/** Joins the sentences that are present and fit in `maxLength`. */
function joinSentences(
  sentences: (string | false | null | undefined)[],
  maxLength: number,
): string {
  let text = '';
  for (const sentence of sentences) {
    if (sentence && text.length + sentence.length < maxLength) text = `${text} ${sentence}`.trim();
  }
  return text;
}

function buildSummary(facts: SummaryFacts): TextDraft {
  const job = facts.experience.find(item => item.role);
  const degree = facts.education.find(item => item.degree)?.degree;
  const years = facts.yearsOfExperience;
  const tenure = years ? ` with ${years} ${years === 1 ? 'year' : 'years'} of experience` : '';
  const employer = job?.org ? `, most recently at ${job.org}` : '';
  const results = facts.experience.flatMap(item => item.bullets).filter(Boolean);
  const sentences = [
    job && `${job.role}${tenure}${removeFullStop(employer)}.`,
    ...results.slice(0, 2).map(result => `${removeFullStop(result)}.`),
    facts.skills.length > 0 && `Skilled in ${formatList(facts.skills.slice(0, 4))}.`,
    degree && `Educational background: ${removeFullStop(degree)}.`,
  ];
  return { text: joinSentences(sentences, MAX_SUMMARY_LENGTH) };
}

function buildBullet({ bullet, org, suppliedNumber }: BulletFacts): TextDraft {
  const opening = STRONGER_OPENINGS.find(([pattern]) => pattern.test(bullet));
  const action = removeFullStop(opening ? bullet.replace(...opening) : bullet);
  let text = action;
  if (suppliedNumber)
    text += /team$/i.test(action) ? ` of ${suppliedNumber}` : ` (${suppliedNumber})`;
  else if (!opening && org) text += ` at ${org}`;
  return { text: text.length <= MAX_BULLET_LENGTH ? text : shortenBullet(bullet) };
}

function shortenBullet(bullet: string): string {
  if (bullet.length <= MAX_BULLET_LENGTH) return bullet;
  return bullet.slice(0, MAX_BULLET_LENGTH + 1).replace(/[,;]?\s+\S*$/, '');
}

function buildJustification(facts: ScriptFacts): string {
  const { market, competingOffer } = facts;
  const achievements = facts.achievements.slice(0, 2).map(removeFullStop);
  const sentences = [
    `For this role at my level in ${facts.city}, the market median is ${market.p50} and the 75th percentile is ${market.p75}.`,
    competingOffer &&
      `I also have an offer from ${competingOffer.company} with a base of ${competingOffer.base}.`,
    facts.skills.length > 0 && `I bring strong skills in ${formatList(facts.skills.slice(0, 3))}.`,
    achievements.length > 0 && `My record supports this: ${achievements.join('. ')}.`,
  ];
  return joinSentences(sentences, MAX_SECTION_LENGTH);
}

function buildScript(facts: ScriptFacts): ScriptDraft {
  const justification = buildJustification(facts);
  if (facts.purpose === 'raise') {
    return {
      opener: `Thank you for making time. I enjoy my work as ${facts.title}, and I'd like to talk about how my pay reflects it.`,
      anchor: `I'm asking for a base salary of ${facts.anchor}.`,
      justification,
      pushback:
        "I understand that the budget is tight. If the full amount isn't possible now, could we agree on a first step, the goals for the rest and a review in six months?",
      close:
        "Thank you for hearing me out. I'll send a short summary today. When could we follow up on a decision?",
    };
  }
  return {
    opener: `Thank you for the offer. I'm excited about joining ${facts.company} as ${facts.title}, and I'd like to talk through the package before I accept.`,
    anchor: facts.isOfferAtOrAboveP75
      ? `The base is strong for this market. With it at ${facts.anchor}, I'd like to focus on the rest: a signing bonus, equity and time off.`
      : `Based on my research and what I bring, I'm looking for a base salary of ${facts.anchor}.`,
    justification,
    pushback:
      'I understand that there are limits. Which part of the package has the most room: a signing bonus, equity, time off or a salary review after six months?',
    close:
      "I'd love to make this work. Could you send the updated offer in writing, so that I can give you a quick answer?",
  };
}

function buildGuidance(facts: GuidanceFacts): GuidanceDraft {
  const [skill] = facts.suggestedSkills;
  const steps = [
    `Ask your manager what the ${facts.nextTitle} role requires, and agree on the gaps to close first.`,
    'Take ownership of a project that reaches beyond your own team, and agree on how its result is measured.',
    ...(skill ? [`Learn ${skill} and apply it to a real problem at work.`] : []),
    'Keep a monthly record of your results, and add the strongest to your resume.',
    facts.gap
      ? `Make your case at your next review, with the market figure of ${facts.targetPay} as your reference.`
      : 'Your pay is already ahead of the market, so make your next review about title and scope.',
  ];
  return { steps };
}

export function buildCannedDraft(kind: DraftKind, facts: object): object {
  switch (kind) {
    case 'summary':
      return buildSummary(v.parse(SummaryFacts, facts));
    case 'bullet':
      return buildBullet(v.parse(BulletFacts, facts));
    case 'script':
      return buildScript(v.parse(ScriptFacts, facts));
    case 'guidance':
      return buildGuidance(v.parse(GuidanceFacts, facts));
  }
}

/** A well-formed draft that the fact check refuses. */
export function buildInventedDraft(kind: DraftKind, facts: object): object {
  const draft = buildCannedDraft(kind, facts);
  const text = 'Led 12 people, sales up 30% to $987,654';
  if (kind === 'script') return { ...draft, justification: text };
  return kind === 'guidance' ? { steps: [text, text, text] } : { text };
}
