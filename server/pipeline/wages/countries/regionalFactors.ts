import type { WageArea } from '../../../src/dataset/files/wages.ts';
import type { Location } from '../../cities/listLocations.ts';
import { groupBy } from '../../groupBy.ts';
import type { OewsTables } from '../../sources/oews.ts';
import { computeMedian, fitLine } from '../../statistics.ts';
import { createAdjustedArea, createArea } from '../wageAreas.ts';
import type { ModelledTable } from '../wageTable.ts';

/**
 * A region's mean pay also reflects its mix of occupations. Returns the share of a log difference in
 * mean pay that remains within an occupation, as the least-squares slope over the US states.
 */
function fitWithinOccupationShare(oews: OewsTables): number {
  const nationalByCode = new Map(oews.national.map(row => [row.OCC_CODE, row]));
  const points = [...groupBy(oews.state, row => row.AREA).values()].map(rows => {
    const computeLogRatio = (group: string): number =>
      computeMedian(
        rows.flatMap(row => {
          const nationalMean = nationalByCode.get(row.OCC_CODE)?.A_MEAN;
          if (row.O_GROUP !== group || !row.A_MEAN || !nationalMean) return [];
          return Math.log(row.A_MEAN / nationalMean);
        }),
      );
    return { x: computeLogRatio('total'), y: computeLogRatio('detailed') };
  });
  return fitLine(points).slope;
}

export function computeRegionalFactors(
  meanPayLevels: Map<string, number>,
  oews: OewsTables,
): Map<string, number> {
  const share = fitWithinOccupationShare(oews);
  return new Map([...meanPayLevels].map(([code, level]) => [code, level ** share]));
}

/** Applies a country-wide table to a location, with the factor of its region where one is known. */
export function createRegionalArea(
  table: ModelledTable,
  location: Location,
  regionalFactors: Map<string, number>,
): WageArea {
  const factor = regionalFactors.get(
    location.nutsCode?.slice(0, 4) ?? location.isoSubdivisionCode ?? '',
  );
  return factor
    ? createAdjustedArea(table, factor)
    : createArea(table, location.kind !== 'country');
}
