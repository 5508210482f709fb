import { bundledDataset } from '../src/services/bundledDataset';
import { fixtureCities, fixtureCurrencies } from './fixtureLocations';
import { fixtureSkills, fixtureWages } from './fixtureWages';

/** The bundled titles and occupations, with round fixture figures for everything else. */
export function buildFixtureDataset(overrides = {}) {
  return {
    ...bundledDataset,
    cities: fixtureCities,
    currencies: fixtureCurrencies,
    skills: fixtureSkills,
    wages: fixtureWages,
    ...overrides,
  };
}
