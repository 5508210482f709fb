import type { VisaFiling } from '../../sources/laborConditionApplications.ts';
import { computeMedian } from '../../statistics.ts';
import { isManagement } from './managementOccupations.ts';
import { addPayRanks } from './payRanks.ts';

/** The difference in pay rank between a level and all workers with 8 or more years. */
export type RankShifts = Record<'senior' | 'lead' | 'executive', number>;

const TITLE_PATTERNS = [
  ['executive', /\b(director|vp|vice president|chief|head of)\b/i],
  ['lead', /\b(lead|principal|staff\b.*\b(engineer|scientist))\b/i],
  ['senior', /\b(senior|sr)\b/i],
] as const;

function classifyTitle(jobTitle: string): keyof RankShifts | 'unmodified' {
  return TITLE_PATTERNS.find(([, pattern]) => pattern.test(jobTitle))?.[0] ?? 'unmodified';
}

/**
 * A management occupation already includes its directors, so its three levels divide the experienced
 * workers between them, and the senior level falls below their median. In other occupations the
 * experienced workers are the senior level, which holds both unmodified and senior titles.
 */
export function fitTitleShifts(filings: VisaFiling[]): Record<'management' | 'other', RankShifts> {
  const ranked = addPayRanks(filings.map(filing => ({ ...filing, weight: 1 })));
  const managers = ranked.filter(filing => isManagement(filing.occupationCode));
  const others = ranked.filter(filing => !isManagement(filing.occupationCode));
  const computeRank = (group: typeof ranked, ...classes: string[]): number =>
    computeMedian(
      group
        .filter(filing => classes.includes(classifyTitle(filing.jobTitle)))
        .map(({ rank }) => rank),
    );
  const seniorRank = computeRank(others, 'unmodified', 'senior');
  return {
    management: {
      senior: computeRank(managers, 'unmodified', 'senior'),
      lead: computeRank(managers, 'lead'),
      executive: computeRank(managers, 'executive'),
    },
    other: {
      senior: 0,
      lead: computeRank(others, 'lead') - seniorRank,
      executive: computeRank(others, 'executive') - seniorRank,
    },
  };
}
