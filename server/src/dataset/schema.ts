import * as v from 'valibot';
import { AttributionsFile } from './files/attributions.ts';
import { CitiesFile } from './files/cities.ts';
import { CurrenciesFile } from './files/currencies.ts';
import { OccupationsFile } from './files/occupations.ts';
import { SkillsFile } from './files/skills.ts';
import { TitlesFile } from './files/titles.ts';
import { WagesFile } from './files/wages.ts';

/** Raise this when a released app would misread the files; that app then keeps the data it has. */
export const DATASET_FORMAT = 1;

/** Each key is stored as `<key>.json`. */
export const Dataset = v.object({
  attributions: AttributionsFile,
  cities: CitiesFile,
  currencies: CurrenciesFile,
  occupations: OccupationsFile,
  skills: SkillsFile,
  titles: TitlesFile,
  wages: WagesFile,
});
export type Dataset = v.InferOutput<typeof Dataset>;

export const FileName = v.keyof(Dataset);
export type FileName = keyof Dataset;
export const FILE_NAMES = FileName.options;
