import type { GuidanceDraft, GuidanceFacts } from '../schemas.ts';
import { describeUnsupportedFact } from './describeUnsupportedFact.ts';
import type { NumberFact } from './extractNumbers.ts';
import { findUnsupportedNumbers } from './numbers.ts';

const PAY_TOPIC = /\b(?:pay|paid|salar|raise|earn|compensation|bonus|wage|income|premium|base\b)/i;
const RELATIVE_UNITS = new Set<string | null>(['percent', 'multiple']);
const MIN_UNLABELLED_AMOUNT = 1000;

/** A step may set a target such as "mentor 2 colleagues" or "ISO 27001", but may not add a pay figure. */
function isPayFigure({ value, unit, currency }: NumberFact, step: string): boolean {
  if (currency !== null || unit === 'figure') return true;
  const isRoundAmount = value >= MIN_UNLABELLED_AMOUNT && value % 100 === 0;
  if (unit === null && isRoundAmount) return true;
  const isAmount = unit === null && value >= MIN_UNLABELLED_AMOUNT;
  return PAY_TOPIC.test(step) && (isAmount || RELATIVE_UNITS.has(unit));
}

export function checkGuidance({ steps }: GuidanceDraft, facts: GuidanceFacts): string[] {
  const sources = [facts.targetPay, facts.gap ?? '', ...facts.skills, ...facts.suggestedSkills];
  return steps.flatMap(step =>
    findUnsupportedNumbers(step, sources)
      .filter(number => isPayFigure(number, step))
      .map(number => describeUnsupportedFact(number.text)),
  );
}
