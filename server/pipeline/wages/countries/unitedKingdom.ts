import { LONDON_REGION_CODE } from '../../cities/regions.ts';
import { groupBy } from '../../groupBy.ts';
import { ASHE_VINTAGE, type AsheTables } from '../../sources/ashe.ts';
import { listNestedAreas, type CountryWages } from '../wageAreas.ts';
import type { ModelledTable } from '../wageTable.ts';
import { getGrowth, type CountryContext } from './countryContext.ts';
import { dropOutliers } from './dropOutliers.ts';
import { averageOverLinks, mapNationalWages, scaleWages } from './nationalWages.ts';

/** National pay by four-digit code, times each region's ratio to the nation by two-digit code. */
export function buildUkWages(ashe: AsheTables, context: CountryContext): CountryWages {
  const links = context.links.ukSoc;
  const quartilesByCode = new Map(
    ashe.fullTime.map(row => [row.Code, { median: row.Median, p25: row[25], p75: row[75] }]),
  );
  const wages = mapNationalWages(quartilesByCode, links, context.usOccupations);
  const growth = getGrowth(context, 'GBR', ASHE_VINTAGE);
  const national: ModelledTable = {
    id: 'GBR',
    name: 'United Kingdom',
    currency: 'GBP',
    sourceName: 'UK Office for National Statistics',
    vintage: ASHE_VINTAGE,
    wages: scaleWages(dropOutliers(wages, context.usOccupations), () => growth),
  };

  const medians = new Map(
    ashe.regional.map(row => [`${row['Region code']} ${row.Code}`, row.Median]),
  );
  const regionalRows = ashe.regional.filter(row => row['Region code'] !== 'UK');
  const regions = new Map(
    [...groupBy(regionalRows, row => row['Region code'])].map(([regionCode, rows]) => {
      const ratios = averageOverLinks(links, ({ to }) => {
        const regionalMedian = medians.get(`${regionCode} ${to.slice(0, 2)}`);
        const nationalMedian = medians.get(`UK ${to.slice(0, 2)}`);
        return regionalMedian && nationalMedian && regionalMedian / nationalMedian;
      });
      const table: ModelledTable = {
        ...national,
        id: `GBR-${regionCode}`,
        name: `${rows[0]?.Region}, United Kingdom`,
        wages: scaleWages(national.wages, code => ratios.get(code)),
      };
      return [regionCode, table];
    }),
  );

  return {
    tables: [national, ...regions.values()],
    listAreas({ kind, regionCode }) {
      const region = regions.get(regionCode);
      const city = regionCode === LONDON_REGION_CODE ? region : undefined;
      return listNestedAreas({ city, region, country: national }[kind], [region, national]);
    },
  };
}
