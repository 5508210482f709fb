import { join } from 'node:path';
import * as v from 'valibot';
import type { Occupation } from '../../src/dataset/files/occupations.ts';
import type { WageArea, WagesFile } from '../../src/dataset/files/wages.ts';
import { NumberCell, readCsv } from '../readCsv.ts';
import { OEWS_VINTAGE, type OewsRow, type OewsTables } from '../sources/oews.ts';
import { groupBy } from '../statistics.ts';
import { buildLevelFactors } from './levelFactors.ts';

function readWageGrowth(sourceDirectory: string): { factor: number; agedTo: string } {
  const path = join(sourceDirectory, 'us/bls_ces_average_hourly_earnings.csv');
  const months = readCsv(path, v.object({ date: v.string(), value: NumberCell }));
  const surveyMonth = months.find(month => month.date.startsWith(OEWS_VINTAGE));
  const latestMonth = months.at(-1);
  if (!surveyMonth || !latestMonth) throw new Error(`${path}: no row for ${OEWS_VINTAGE}`);
  return { factor: latestMonth.value / surveyMonth.value, agedTo: latestMonth.date.slice(0, 7) };
}

export function buildWages(
  sourceDirectory: string,
  oews: OewsTables,
  occupations: Occupation[],
): WagesFile {
  const growth = readWageGrowth(sourceDirectory);
  const levelFactors = buildLevelFactors(sourceDirectory);
  const buildArea = (rows: OewsRow[]): WageArea => {
    const medianByCode = new Map(rows.map(row => [row.OCC_CODE, row.A_MEDIAN]));
    return {
      name: rows[0]?.AREA_TITLE ?? '',
      currency: 'USD',
      sourceName: 'US Bureau of Labor Statistics',
      vintage: OEWS_VINTAGE,
      agedTo: growth.agedTo,
      medians: occupations.map(({ code }) =>
        Math.round((medianByCode.get(code) ?? 0) * growth.factor),
      ),
    };
  };
  const rowsByAreaId = [
    ...groupBy(oews.national, () => 'USA'),
    ...groupBy(oews.state, row => `USA-${row.PRIM_STATE}`),
    ...groupBy(oews.metro, row => `USA-${row.AREA}`),
  ];
  return {
    occupationCodes: occupations.map(occupation => occupation.code),
    levelFactors: occupations.map(() => levelFactors),
    areas: Object.fromEntries(rowsByAreaId.map(([areaId, rows]) => [areaId, buildArea(rows)])),
  };
}
