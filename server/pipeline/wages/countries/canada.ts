import { groupBy } from '../../groupBy.ts';
import { JOB_BANK_VINTAGE, type JobBankWage } from '../../sources/jobBank.ts';
import type { Quartiles } from '../../sources/monthlyQuartiles.ts';
import { listNestedAreas, type CountryWages } from '../wageAreas.ts';
import type { ModelledTable } from '../wageTable.ts';
import { ECONOMIC_REGION_BY_CITY_ID, PROVINCE_AREA_CODES } from './canadianAreas.ts';
import { getGrowth, type CountryContext } from './countryContext.ts';
import { dropOutliers } from './dropOutliers.ts';
import { averageOverLinks, mapNationalWages, scaleWages } from './nationalWages.ts';

const NATIONAL_AREA_CODE = 'ER00';

/** Rows differ in reference period. Only the ratio of the quartiles is used, so they are not aged. */
function indexAgedRows(rows: JobBankWage[], context: CountryContext): Map<string, Quartiles> {
  return new Map(
    rows.map(({ nocCode, month, median, p25, p75 }) => [
      nocCode,
      { median: median * getGrowth(context, 'CAN', month), p25, p75 },
    ]),
  );
}

/** National pay, times each province's and economic region's ratio to the nation by occupation. */
export function buildCanadianWages(rows: JobBankWage[], context: CountryContext): CountryWages {
  const links = context.links.noc;
  const rowsByArea = groupBy(rows, row => row.areaCode);
  const nationalByCode = indexAgedRows(rowsByArea.get(NATIONAL_AREA_CODE) ?? [], context);
  const national: ModelledTable = {
    id: 'CAN',
    name: 'Canada',
    currency: 'CAD',
    sourceName: 'Government of Canada Job Bank',
    vintage: JOB_BANK_VINTAGE,
    wages: dropOutliers(
      mapNationalWages(nationalByCode, links, context.usOccupations),
      context.usOccupations,
    ),
  };

  rowsByArea.delete(NATIONAL_AREA_CODE);
  const tablesByArea = new Map(
    [...rowsByArea].map(([areaCode, areaRows]) => {
      const areaByCode = indexAgedRows(areaRows, context);
      const ratios = averageOverLinks(links, ({ to }) => {
        const areaMedian = areaByCode.get(to)?.median;
        const nationalMedian = nationalByCode.get(to)?.median;
        return areaMedian && nationalMedian && areaMedian / nationalMedian;
      });
      const table: ModelledTable = {
        ...national,
        id: `CAN-${areaCode}`,
        name: `${areaRows[0]?.areaName}, Canada`,
        wages: scaleWages(national.wages, code => ratios.get(code)),
      };
      return [areaCode, table];
    }),
  );

  return {
    tables: [national, ...tablesByArea.values()],
    listAreas({ id, kind, regionCode }) {
      const city = tablesByArea.get(ECONOMIC_REGION_BY_CITY_ID.get(id) ?? '');
      const region = tablesByArea.get(PROVINCE_AREA_CODES[regionCode] ?? '');
      return listNestedAreas({ city, region, country: national }[kind], [region, national]);
    },
  };
}
