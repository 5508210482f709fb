import { readPathArgument, runCommand } from '../../src/commands/runCommand.ts';
import { readAcsWorkers } from '../sources/acs.ts';
import { readOews } from '../sources/oews.ts';
import { computeWeightedQuantile } from '../statistics.ts';
import { listReferences, type PayLevels } from './countries/modelledCountries.ts';
import { isTechnologyOccupation } from './countries/technologyPayLevels.ts';
import { transferWages } from './countries/transferWages.ts';
import { loadCountries, type CountryInputs } from './loadCountries.ts';
import { getUsOccupation } from './payDistribution.ts';

function formatPercent(share: number): string {
  return `${(share * 100).toFixed(1)}%`;
}

/** Models each country with national statistics from the others, and compares the medians. */
function measureSource(
  { context, nationalCountries, payLevels }: CountryInputs,
  source: keyof PayLevels,
  isIncluded: (code: string) => boolean,
): object[] {
  return [...nationalCountries].flatMap(([iso3, { tables }]) => {
    const payLevel = payLevels[source].get(iso3);
    if (!payLevel) return [];
    const otherCountries = new Map([...nationalCountries].filter(([other]) => other !== iso3));
    const modelled = transferWages(payLevel, listReferences(source, payLevels, otherCountries));
    const errors = [...modelled].flatMap(([code, { median }]) => {
      const published = tables[0].wages.get(code);
      if (!published || !isIncluded(code)) return [];
      const weight = getUsOccupation(context.usOccupations, code).employment;
      return { value: median / published.median - 1, weight };
    });
    const absoluteErrors = errors.map(error => ({ ...error, value: Math.abs(error.value) }));
    return {
      'Pay level': source,
      'Left out': iso3,
      Occupations: errors.length,
      'Median error': formatPercent(computeWeightedQuantile(absoluteErrors, 0.5)),
      'P90 error': formatPercent(computeWeightedQuantile(absoluteErrors, 0.9)),
      Bias: formatPercent(computeWeightedQuantile(errors, 0.5)),
    };
  });
}

await runCommand(() => {
  const sourceDirectory = readPathArgument('npm run measure:countries -- SOURCE_DIRECTORY');
  const inputs = loadCountries(
    sourceDirectory,
    readOews(sourceDirectory),
    readAcsWorkers(sourceDirectory),
  );
  console.log('All occupations, weighted by US employment');
  console.table([
    ...measureSource(inputs, 'group', () => true),
    ...measureSource(inputs, 'average', () => true),
  ]);
  console.log('Technology occupations, weighted by US employment');
  console.table([
    ...measureSource(inputs, 'technology', isTechnologyOccupation),
    ...measureSource(inputs, 'average', isTechnologyOccupation),
  ]);
});
