import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { resolvePathArgument, runCommand } from '../src/commands/runCommand.ts';
import { Dataset, FILE_NAMES, FileName } from '../src/dataset/schema.ts';
import { buildAttributions, formatAttributionPage } from './attributions.ts';
import { buildCities } from './cities/buildCities.ts';
import { buildCurrencies } from './currencies/buildCurrencies.ts';
import { buildSkills } from './skills/buildSkills.ts';
import { readOews } from './sources/oews.ts';
import { buildOccupations } from './titles/buildOccupations.ts';
import { buildTitles } from './titles/buildTitles.ts';
import { buildWages } from './wages/buildWages.ts';

const USAGE =
  'Usage: npm run dataset:build -- SOURCE_DIRECTORY [--output DIRECTORY] [--only FILE_NAME]';

function createBuilders(sourceDirectory: string): { [TName in FileName]: () => Dataset[TName] } {
  const oews = readOews(sourceDirectory);
  return {
    attributions: () => buildAttributions(sourceDirectory),
    cities: () => buildCities(sourceDirectory),
    currencies: () => buildCurrencies(sourceDirectory),
    occupations: () => buildOccupations(oews),
    skills: () => buildSkills(sourceDirectory),
    titles: () => buildTitles(sourceDirectory, oews),
    wages: () => buildWages(sourceDirectory, oews, buildOccupations(oews)),
  };
}

function buildDataset(): void {
  const {
    positionals: [sourcePath],
    values: options,
  } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' }, only: { type: 'string', multiple: true } },
  });
  if (sourcePath === undefined) throw new Error(USAGE);
  const names = v.parse(v.array(FileName), options.only ?? FILE_NAMES);
  const outputDirectory = options.output ? resolvePathArgument(options.output) : 'data';
  const builders = createBuilders(resolvePathArgument(sourcePath));

  // Every file is built and validated before the first write.
  const texts = new Map<string, string>();
  for (const name of names) {
    texts.set(
      `${name}.json`,
      `${JSON.stringify(v.parse(Dataset.entries[name], builders[name]()))}\n`,
    );
    if (name === 'attributions')
      texts.set('ATTRIBUTION.md', formatAttributionPage(builders.attributions()));
  }
  mkdirSync(outputDirectory, { recursive: true });
  for (const [fileName, text] of texts) writeFileSync(join(outputDirectory, fileName), text);
  console.log(`Wrote ${[...texts.keys()].join(', ')} to ${outputDirectory}`);
}

await runCommand(buildDataset);
