import { groupBy } from '../groupBy.ts';
import type { AcsWorker } from '../sources/acs.ts';
import type { OewsRow } from '../sources/oews.ts';
import { computeMedian } from '../statistics.ts';
import { isManagement } from './levels/managementOccupations.ts';

const MIN_SAMPLE_SIZE = 100;

/**
 * OEWS has employers classify jobs, and keeps its management codes for people who mainly manage.
 * Users name their own job, as ACS respondents do, and a self-described marketing manager earns a third
 * less than the OEWS median. Returns a lookup of the factor from the OEWS median to such pay: the whole
 * ACS-to-OEWS ratio for managers, and its square root elsewhere, where both measure the same job.
 */
export function fitSelfReportFactors(
  workers: AcsWorker[],
  stateRows: Pick<OewsRow, 'AREA' | 'OCC_CODE' | 'A_MEDIAN'>[],
): (occupationCode: string) => number {
  const medians = new Map(stateRows.map(row => [`${row.AREA} ${row.OCC_CODE}`, row.A_MEDIAN]));
  const ratios = workers.flatMap(({ state, occupationCode, pay }) => {
    const median = medians.get(`${state} ${occupationCode}`);
    return median ? { occupationCode, ratio: pay / median } : [];
  });
  // The overall ratio reflects the surveys' dates and definitions of pay, not the classification.
  const overallRatio = computeMedian(ratios.map(({ ratio }) => ratio));
  const ratioByCode = new Map(
    [...groupBy(ratios, ({ occupationCode }) => occupationCode)]
      .filter(([, sample]) => sample.length >= MIN_SAMPLE_SIZE)
      .map(([code, sample]) => [
        code,
        computeMedian(sample.map(({ ratio }) => ratio)) / overallRatio,
      ]),
  );
  const managementRatio = computeMedian(
    [...ratioByCode].filter(([code]) => isManagement(code)).map(([, ratio]) => ratio),
  );
  return code =>
    isManagement(code)
      ? (ratioByCode.get(code) ?? managementRatio)
      : Math.sqrt(ratioByCode.get(code) ?? 1);
}
