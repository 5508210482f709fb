import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { Dataset } from '../src/dataset/schema.ts';
import { buildCities } from './cities/buildCities.ts';
import { buildCurrencies } from './currencies/buildCurrencies.ts';
import { buildSkills } from './skills/buildSkills.ts';
import { readOews } from './sources/oews.ts';
import { buildOccupations } from './titles/buildOccupations.ts';
import { buildTitles } from './titles/buildTitles.ts';
import { buildWages } from './wages/buildWages.ts';

const { positionals, values: options } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: 'string', default: 'data' },
    only: { type: 'string', multiple: true },
  },
});
if (positionals[0] === undefined) {
  throw new Error(
    'Usage: npm run dataset:build -- SOURCE_DIRECTORY [--output DIRECTORY] [--only FILE_NAME]',
  );
}
const sourceDirectory = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
const oews = readOews(sourceDirectory);

const builders: { [TName in keyof Dataset]: () => Dataset[TName] } = {
  cities: () => buildCities(sourceDirectory, oews),
  currencies: () => buildCurrencies(sourceDirectory),
  occupations: () => buildOccupations(oews),
  skills: () => buildSkills(sourceDirectory),
  titles: () => buildTitles(sourceDirectory, oews),
  wages: () => buildWages(sourceDirectory, oews, buildOccupations(oews)),
};

// Every file is built and validated before the first write.
const names = v.parse(v.array(v.keyof(Dataset)), options.only ?? Object.keys(builders));
const files = names.map(name => ({
  name,
  content: v.parse(Dataset.entries[name], builders[name]()),
}));
mkdirSync(options.output, { recursive: true });
for (const { name, content } of files) {
  writeFileSync(join(options.output, `${name}.json`), `${JSON.stringify(content)}\n`);
}
