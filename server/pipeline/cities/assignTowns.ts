import { groupBy } from '../groupBy.ts';
import { findNearest, isCity } from './findNearest.ts';
import type { Location } from './listLocations.ts';
import type { CodedSettlement } from './listSettlements.ts';

const MIN_METRO_TOWN_POPULATION = 5_000;
const MIN_TOWN_POPULATION = 10_000;
const MAX_SUBURB_KILOMETRES = 20;

/**
 * Groups unlisted towns by the id of the location that stands for them: the nearest city of their
 * US metro, elsewhere a city close by, otherwise their region.
 */
export function assignTowns(
  settlements: CodedSettlement[],
  locations: Location[],
): Map<string, CodedSettlement[]> {
  const listedIds = new Set(locations.map(({ geonamesId }) => geonamesId));
  const citiesByMetro = groupBy(locations.filter(isCity), ({ cbsaCode }) => cbsaCode ?? '');
  const locationsByRegion = groupBy(
    locations,
    ({ countryIso3, regionCode }) => `${countryIso3}.${regionCode}`,
  );

  function findLocation(town: CodedSettlement): Location | undefined {
    const { country, region, cbsaCode, population } = town;
    const neighbours = locationsByRegion.get(`${country.iso3}.${region.code}`) ?? [];
    if (cbsaCode !== null) {
      const metroCities = citiesByMetro.get(cbsaCode) ?? [];
      const stateCities = metroCities.filter(({ regionCode }) => regionCode === region.code);
      return findNearest(town, stateCities) ?? findNearest(town, metroCities);
    }
    if (population < MIN_TOWN_POPULATION) return undefined;
    const regionLocation = neighbours.find(({ kind }) => kind === 'region');
    if (country.iso3 === 'USA') return regionLocation;
    const maxKilometres = regionLocation ? MAX_SUBURB_KILOMETRES : Infinity;
    return findNearest(town, neighbours.filter(isCity), maxKilometres) ?? regionLocation;
  }

  const towns = settlements.filter(
    ({ population, region, geonamesId }) =>
      population >= MIN_METRO_TOWN_POPULATION && region.code !== '' && !listedIds.has(geonamesId),
  );
  return groupBy(towns, town => findLocation(town)?.id ?? '');
}
