import { groupBy } from '../groupBy.ts';
import type { RegionalRent, UsAreaPrices } from '../sources/regionalPrices.ts';
import { computeMean, computeSum, computeWeightedMean, fitLine } from '../statistics.ts';
import type { Location } from './listLocations.ts';
import { LONDON_REGION_CODE } from './regions.ts';

export interface RentFactor {
  /** The price level relative to the country. */
  factor: number;
  scope: 'city' | 'region';
}

/** The least-squares slope of log prices on log rents across US metros. */
export function fitRentElasticity(metros: UsAreaPrices[]): number {
  return fitLine(
    metros.map(({ housing, allItems }) => ({ x: Math.log(housing), y: Math.log(allItems) })),
  ).slope;
}

/** Merges London's areas into one, because the city spans them all. */
function listAreas(rents: RegionalRent[]): { nutsCode: string; amount: number }[] {
  const groups = groupBy(rents, ({ nutsCode }) =>
    nutsCode.startsWith(LONDON_REGION_CODE) ? LONDON_REGION_CODE : nutsCode,
  );
  return [...groups].map(([nutsCode, group]) => ({
    nutsCode,
    amount: computeMean(group.map(({ amount }) => amount)),
  }));
}

/** Price levels from rents, by location id, for the locations of one country. */
export function estimateRentFactors(
  locations: Location[],
  rents: RegionalRent[],
  elasticity: number,
): Map<string, RentFactor> {
  const cities = locations.filter(({ kind }) => kind === 'city');
  const citiesByArea = groupBy(cities, ({ nutsCode }) => nutsCode ?? '');
  const prefix = cities.find(({ nutsCode }) => nutsCode)?.nutsCode?.slice(0, 2);
  const countryAreas = listAreas(rents.filter(({ nutsCode }) => nutsCode.slice(0, 2) === prefix));

  // No source gives the population of an area: it is its listed cities plus an equal share of the rest.
  const sumCityPopulation = (nutsCode: string): number =>
    computeSum((citiesByArea.get(nutsCode) ?? []).map(({ population }) => population));
  const remainingPopulation =
    (locations.find(({ kind }) => kind === 'country')?.population ?? 0) -
    computeSum(countryAreas.map(({ nutsCode }) => sumCityPopulation(nutsCode)));
  const areas = countryAreas.map(area => ({
    ...area,
    weight: sumCityPopulation(area.nutsCode) + remainingPopulation / countryAreas.length,
  }));
  const computeMeanLevel = (members: typeof areas): number =>
    computeWeightedMean(
      members.map(({ amount, weight }) => ({ value: amount ** elasticity, weight })),
    );

  const factors = new Map<string, RentFactor>();
  for (const location of locations) {
    const { id, nutsCode } = location;
    const members = areas.filter(area => nutsCode !== null && area.nutsCode.startsWith(nutsCode));
    if (members.length === 0) continue;
    // An area's rent is measured in its largest city.
    const isMeasured = citiesByArea.get(members[0]?.nutsCode ?? '')?.[0] === location;
    factors.set(id, {
      factor: computeMeanLevel(members) / computeMeanLevel(areas),
      scope: isMeasured ? 'city' : 'region',
    });
  }
  return factors;
}
