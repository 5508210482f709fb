import { resolve } from 'node:path';
import { readAcsWorkers } from '../sources/acs.ts';
import { readOews } from '../sources/oews.ts';
import { computeWeightedQuantile } from '../statistics.ts';
import { listReferences, type PayLevels } from './countries/modelledCountries.ts';
import { isTechnologyOccupation } from './countries/technologyPayLevels.ts';
import { transferWages } from './countries/transferWages.ts';
import { loadCountries } from './loadCountries.ts';
import { getUsOccupation } from './payDistribution.ts';

const [sourceArgument] = process.argv.slice(2);
if (!sourceArgument) throw new Error('Usage: npm run measure:countries -- SOURCE_DIRECTORY');
const sourceDirectory = resolve(process.env.INIT_CWD ?? '.', sourceArgument);
const { context, nationalCountries, payLevels } = loadCountries(
  sourceDirectory,
  readOews(sourceDirectory),
  readAcsWorkers(sourceDirectory),
);

function formatPercent(share: number): string {
  return `${(share * 100).toFixed(1)}%`;
}

/** Models each country with national statistics from the others, and compares the medians. */
function measureSource(source: keyof PayLevels, isIncluded: (code: string) => boolean): object[] {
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

console.log('All occupations, weighted by US employment');
console.table([...measureSource('group', () => true), ...measureSource('average', () => true)]);
console.log('Technology occupations, weighted by US employment');
console.table([
  ...measureSource('technology', isTechnologyOccupation),
  ...measureSource('average', isTechnologyOccupation),
]);
