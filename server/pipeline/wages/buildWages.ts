import type { Occupation } from '../../src/dataset/files/occupations.ts';
import type { WagesFile } from '../../src/dataset/files/wages.ts';
import { buildCities } from '../cities/buildCities.ts';
import { readAcsWorkers } from '../sources/acs.ts';
import { readUsWageGrowth } from '../sources/hourlyEarnings.ts';
import { readVisaFilings } from '../sources/laborConditionApplications.ts';
import { OEWS_VINTAGE, type OewsTables } from '../sources/oews.ts';
import { groupBy } from '../statistics.ts';
import { fitExperienceRanks } from './levels/experienceRanks.ts';
import { computeLevelFactors } from './levels/levelFactors.ts';
import { fitTitleShifts } from './levels/titleShifts.ts';
import { getUsOccupation, indexUsOccupations } from './payDistribution.ts';
import { buildUsTable } from './unitedStates.ts';
import { encodeTable, MEDIAN_STEP, SPREAD_STEP } from './wageTable.ts';

export function buildWages(
  sourceDirectory: string,
  oews: OewsTables,
  occupations: Occupation[],
): WagesFile {
  const growth = readUsWageGrowth(sourceDirectory, OEWS_VINTAGE);
  const usOccupations = indexUsOccupations(oews.national);
  const occupationCodes = occupations
    .map(({ code }) => code)
    .filter(code => usOccupations.has(code));
  const levelModel = {
    getDistribution: (code: string) => getUsOccupation(usOccupations, code),
    getExperienceRanks: fitExperienceRanks(readAcsWorkers(sourceDirectory)),
    titleShifts: fitTitleShifts(readVisaFilings(sourceDirectory)),
  };
  const rowsById = new Map([
    ...groupBy(oews.national, () => 'USA'),
    ...groupBy(oews.state, row => `USA-${row.PRIM_STATE}`),
    ...groupBy(oews.metro, row => `USA-${row.AREA}`),
  ]);
  const cities = buildCities(sourceDirectory, oews);
  return {
    agedTo: growth.agedTo,
    medianStep: MEDIAN_STEP,
    spreadStep: SPREAD_STEP,
    occupationCodes,
    levelFactors: occupationCodes.map(code => computeLevelFactors(code, levelModel)),
    tables: Object.fromEntries(
      [...rowsById].map(([id, rows]) => [
        id,
        encodeTable(buildUsTable(id, rows, usOccupations, growth.factor), occupationCodes),
      ]),
    ),
    areaLists: cities.map(city =>
      city.wageAreaIds.map((tableId, index) => ({
        name: rowsById.get(tableId)?.[0]?.AREA_TITLE ?? '',
        tableId,
        payFactor: 1,
        isApproximate: index > 0,
      })),
    ),
    areaListIndexByCityId: Object.fromEntries(cities.map((city, index) => [city.id, index])),
  };
}
