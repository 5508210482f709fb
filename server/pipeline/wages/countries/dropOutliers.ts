import { fitLine } from '../../statistics.ts';
import { getUsOccupation, type UsOccupations } from '../payDistribution.ts';
import type { WagesByOccupation } from '../wageTable.ts';

const MAX_RATIO_TO_EXPECTED = 1.7;

/**
 * Drops the occupations far from the country's log-linear relation to US pay. Such a figure usually
 * comes from a wrong crosswalk link or from mostly part-time jobs.
 */
export function dropOutliers(
  wages: WagesByOccupation,
  usOccupations: UsOccupations,
): WagesByOccupation {
  const points = [...wages].map(([code, wage]) => ({
    code,
    wage,
    x: Math.log(getUsOccupation(usOccupations, code).p50),
    y: Math.log(wage.median),
  }));
  const { intercept, slope } = fitLine(points);
  return new Map(
    points
      .filter(({ x, y }) => Math.abs(y - intercept - slope * x) <= Math.log(MAX_RATIO_TO_EXPECTED))
      .map(({ code, wage }) => [code, wage]),
  );
}
