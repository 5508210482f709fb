import { groupBy } from '../groupBy.ts';
import type { SourceTitle } from './readSourceTitles.ts';

const SOURCE_WEIGHTS = { name: 6, report: 2, listing: 1 };
/** The weight that a title's filings share, approached as their count passes `FILING_PRIOR_COUNT`. */
const FILING_WEIGHT = 4;
const FILING_PRIOR_COUNT = 8;
/** Damps employment, so that it decides only between occupations with similar evidence. */
const EMPLOYMENT_EXPONENT = 0.2;
/** An occupation scoring below this share of the best is not offered. */
const MIN_RELATIVE_SCORE = 0.2;
const MAX_CODE_COUNT = 4;

export function countFilings(rows: SourceTitle[]): number {
  return rows.filter(row => row.source === 'filing').length;
}

/** Orders the occupations that the sources give for one title by the weight of their evidence. */
export function rankOccupations(
  rows: SourceTitle[],
  employmentByCode: Map<string, number>,
): string[] {
  const weightPerFiling = FILING_WEIGHT / (countFilings(rows) + FILING_PRIOR_COUNT);
  const candidates = [...groupBy(rows, row => row.code)]
    .map(([code, codeRows]) => {
      const weight = [...new Set(codeRows.map(row => row.source))]
        .map(source =>
          source === 'filing' ? countFilings(codeRows) * weightPerFiling : SOURCE_WEIGHTS[source],
        )
        .reduce((sum, value) => sum + value);
      return { code, score: weight * (employmentByCode.get(code) ?? 0) ** EMPLOYMENT_EXPONENT };
    })
    .sort((left, right) => right.score - left.score);
  const minScore = MIN_RELATIVE_SCORE * (candidates[0]?.score ?? 0);
  return candidates
    .filter(({ score }) => score >= minScore)
    .slice(0, MAX_CODE_COUNT)
    .map(({ code }) => code);
}
