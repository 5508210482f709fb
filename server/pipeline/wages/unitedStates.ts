import { groupBy } from '../groupBy.ts';
import { OEWS_VINTAGE, type OewsRow, type OewsTables } from '../sources/oews.ts';
import { computeMedian } from '../statistics.ts';
import { getPayDistribution, type PayDistribution, type UsOccupations } from './payDistribution.ts';
import { listNestedAreas, type CountryWages } from './wageAreas.ts';
import type { ModelledTable } from './wageTable.ts';

/** The employment at which an area's own percentiles and its typical spread weigh the same. */
const EQUAL_WEIGHT_EMPLOYMENT = 500;

function computeLogWidth({ p10, p25, p75, p90 }: PayDistribution): number {
  return Math.log(p90 / p10) + Math.log(p75 / p25);
}

/** Builds the table of one OEWS area. The spread of a small occupation is shrunk toward the area's typical one. */
function buildTable(
  id: string,
  areaRows: OewsRow[],
  usOccupations: UsOccupations,
  getFactor: (occupationCode: string) => number,
): ModelledTable {
  const cells = areaRows.flatMap(row => {
    const national = usOccupations.get(row.OCC_CODE);
    if (row.O_GROUP !== 'detailed' || !national || !row.A_MEDIAN) return [];
    const distribution = getPayDistribution(row);
    return {
      code: row.OCC_CODE,
      median: row.A_MEDIAN * getFactor(row.OCC_CODE),
      employment: row.TOT_EMP ?? 0,
      ownSpread: distribution && computeLogWidth(distribution) / computeLogWidth(national),
    };
  });
  const typicalSpread = computeMedian(cells.flatMap(cell => cell.ownSpread ?? []));
  return {
    id,
    name: id === 'USA' ? 'United States' : (areaRows[0]?.AREA_TITLE ?? id),
    currency: 'USD',
    sourceName: 'US Bureau of Labor Statistics and Census Bureau',
    vintage: OEWS_VINTAGE,
    wages: new Map(
      cells.map(({ code, median, employment, ownSpread }) => {
        const ownWeight = employment / (employment + EQUAL_WEIGHT_EMPLOYMENT);
        const spread = ownWeight * (ownSpread ?? typicalSpread) + (1 - ownWeight) * typicalSpread;
        return [code, { median, spread }];
      }),
    ),
  };
}

/** `getFactor` gives the multiplier of an occupation's published medians. */
export function buildUsWages(
  oews: OewsTables,
  usOccupations: UsOccupations,
  getFactor: (occupationCode: string) => number,
): CountryWages {
  const national = buildTable('USA', oews.national, usOccupations, getFactor);
  const tablesByCode = new Map(
    [...groupBy(oews.state, row => row.PRIM_STATE), ...groupBy(oews.metro, row => row.AREA)].map(
      ([code, rows]) => [code, buildTable(`USA-${code}`, rows, usOccupations, getFactor)],
    ),
  );
  return {
    tables: [national, ...tablesByCode.values()],
    listAreas({ kind, cbsaCode, regionCode }) {
      const state = tablesByCode.get(regionCode);
      const ownTables = {
        city: tablesByCode.get(cbsaCode ?? ''),
        region: state,
        country: national,
      };
      return listNestedAreas(ownTables[kind], [state, national]);
    },
  };
}
