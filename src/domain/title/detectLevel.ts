import type { Level, Occupation } from '../../api/generated';

/** Phrases in which a seniority word or a number means something else. */
const NEUTRAL_PHRASES = new RegExp(
  [
    'assistant (director|vp)',
    '(activity|camp|choir|funeral|hall|residence|resident) director|director , photography',
    '(crew|party) chief|chief (resident|mate|steward)',
    '(school|assistant|vice|deputy) principal',
    '(grade|year|band|tier|k) \\d',
  ].join('|'),
  'g',
);

/** The first pattern that matches decides. Patterns apply to `ParsedTitle.text`. */
const LEVEL_PATTERNS: [Level, RegExp][] = [
  ['entry', /\b(intern|trainee|apprentice)( ,|$)/],
  ['executive', /\b(director|vp|president|chief)\b|\bhead ,/],
  ['lead', /\b(lead|principal|distinguished|team leader)\b/],
  ['lead', /\bstaff\b[^,]* (engineer|developer|data scientist|product (designer|manager))\b/],
  ['senior', /\bsenior\b/],
  ['entry', /\b(junior|trainee|apprentice|new graduate)\b|^graduate (?!student)/],
  ['mid', /\bintermediate\b/],
  ['senior', / (iii|iv|v|[3-5])( ,|$)/],
  ['mid', / (ii|2)( ,|$)/],
  ['entry', / (i|1)( ,|$)/],
];

/** Occupations whose pay already includes the rank that the level's words name. */
const RANKED_OCCUPATIONS: Partial<Record<Level, RegExp>> = {
  executive: /Directors/,
  lead: /Supervisors|Education Administrators, Kindergarten/,
};

/** The level that a seniority word or grade implies, unless `occupation` already counts it. */
export function detectLevel(text: string, occupation: Occupation | undefined): Level | null {
  const rankText = text.replace(NEUTRAL_PHRASES, '');
  const match = LEVEL_PATTERNS.find(
    ([level, pattern]) =>
      pattern.test(rankText) && !RANKED_OCCUPATIONS[level]?.test(occupation?.title ?? ''),
  );
  return match?.[0] ?? null;
}
