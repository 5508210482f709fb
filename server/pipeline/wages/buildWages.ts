import type { Occupation } from '../../src/dataset/files/occupations.ts';
import type { WagesFile } from '../../src/dataset/files/wages.ts';
import { listLocations } from '../cities/listLocations.ts';
import { readAcsWorkers } from '../sources/acs.ts';
import { readVisaFilings } from '../sources/laborConditionApplications.ts';
import type { OewsTables } from '../sources/oews.ts';
import { buildModelledCountries } from './countries/modelledCountries.ts';
import { encodeAreas } from './encodeAreas.ts';
import { fitExperienceRanks } from './levels/experienceRanks.ts';
import { computeLevelFactors, type LevelModel } from './levels/levelFactors.ts';
import { indexManagementCodes } from './levels/managementOccupations.ts';
import { fitTitleShifts } from './levels/titleShifts.ts';
import { loadCountries } from './loadCountries.ts';
import { getUsOccupation } from './payDistribution.ts';
import { MEDIAN_STEP, SPREAD_STEP } from './wageTable.ts';

export function buildWages(
  sourceDirectory: string,
  oews: OewsTables,
  occupations: Occupation[],
): WagesFile {
  const workers = readAcsWorkers(sourceDirectory);
  const { agedTo, context, nationalCountries, payLevels } = loadCountries(
    sourceDirectory,
    oews,
    workers,
  );
  const { usOccupations, regionalFactors } = context;
  const countries = new Map([
    ...nationalCountries,
    ...buildModelledCountries(payLevels, nationalCountries, regionalFactors),
  ]);
  const levelModel: LevelModel = {
    getDistribution: code => getUsOccupation(usOccupations, code),
    getExperienceRanks: fitExperienceRanks(workers),
    titleShifts: fitTitleShifts(readVisaFilings(sourceDirectory)),
  };
  const occupationCodes = occupations
    .map(({ code }) => code)
    .filter(code => usOccupations.has(code));
  return {
    agedTo,
    medianStep: MEDIAN_STEP,
    spreadStep: SPREAD_STEP,
    occupationCodes,
    levelFactors: occupationCodes.map(code => computeLevelFactors(code, levelModel)),
    managementCodes: indexManagementCodes(occupationCodes),
    ...encodeAreas(listLocations(sourceDirectory), countries, occupationCodes),
  };
}
