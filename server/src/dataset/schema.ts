import * as v from 'valibot';
import { CitiesFile } from './files/cities.ts';
import { CurrenciesFile } from './files/currencies.ts';
import { OccupationsFile } from './files/occupations.ts';
import { SkillsFile } from './files/skills.ts';
import { TitlesFile } from './files/titles.ts';
import { WagesFile } from './files/wages.ts';

/** Each key is stored as `<key>.json`. */
export const Dataset = v.object({
  cities: CitiesFile,
  currencies: CurrenciesFile,
  occupations: OccupationsFile,
  skills: SkillsFile,
  titles: TitlesFile,
  wages: WagesFile,
});
export type Dataset = v.InferOutput<typeof Dataset>;
