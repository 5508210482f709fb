import type { City } from '../../src/dataset/files/cities.ts';
import { buildCurrencies } from '../currencies/buildCurrencies.ts';
import { readCountryPrices } from '../sources/worldBankPrices.ts';
import { assignTowns } from './assignTowns.ts';
import { CITY_ALIASES } from './cityAliases.ts';
import { findCountry } from './countries.ts';
import { estimateCountryParity } from './countryParity.ts';
import { selectLocations, type Location } from './listLocations.ts';
import { listSettlements, type CodedSettlement } from './listSettlements.ts';
import { estimateLocalFactors } from './localFactors.ts';
import { joinKeys, listSearchKeys } from './searchKeys.ts';

function estimateParities(
  sourceDirectory: string,
  locations: Location[],
): Map<string, City['priceParity']> {
  const currencies = buildCurrencies(sourceDirectory);
  const countryPrices = readCountryPrices(sourceDirectory);
  const localFactors = estimateLocalFactors(sourceDirectory, locations);
  return new Map(
    locations.map(({ id, countryIso2, regionCode, currency }) => {
      // No source covers Puerto Rico, and the US average leaves it out.
      const prices = regionCode === 'PR' ? undefined : countryPrices.get(countryIso2);
      const rate = currencies.find(({ code }) => code === currency)?.rate;
      const countryParity = prices && rate && estimateCountryParity(countryIso2, prices, rate);
      if (!countryParity) return [id, null];
      const { factor, ...localSource } = localFactors.get(id) ?? { factor: 1 };
      const value = String(Number((countryParity.value * factor).toPrecision(4)));
      return [id, { ...countryParity, ...localSource, value }];
    }),
  );
}

function buildNameKeys(location: Location, settlement?: CodedSettlement): string | undefined {
  const { id, kind, name, countryIso2, countryName, regionName } = location;
  const sourceNames = {
    city: settlement ? [settlement.name, settlement.formerName] : [],
    region: [regionName],
    country: [countryName, ...(findCountry(countryIso2)?.aliases ?? [])],
  };
  const names = [name, ...sourceNames[kind], ...(CITY_ALIASES[id] ?? [])];
  const keys = joinKeys(names.flatMap(otherName => listSearchKeys(otherName, countryIso2)));
  return keys === joinKeys([name.toLowerCase()]) ? undefined : keys;
}

function buildTownKeys(towns: CodedSettlement[]): string {
  return joinKeys(
    towns.flatMap(({ name, countryIso2, region }) =>
      listSearchKeys(name, countryIso2).map(key => `${key},${region.code}`),
    ),
  );
}

export function buildCities(sourceDirectory: string): City[] {
  const settlements = listSettlements(sourceDirectory);
  const locations = selectLocations(settlements);
  const unknownIds = Object.keys(CITY_ALIASES).filter(
    id => !locations.some(location => location.id === id),
  );
  if (unknownIds.length > 0)
    throw new Error(`CITY_ALIASES has unknown ids: ${unknownIds.join(', ')}`);

  const settlementsById = new Map(
    settlements.map(settlement => [settlement.geonamesId, settlement]),
  );
  const townsByLocation = assignTowns(settlements, locations);
  const parities = estimateParities(sourceDirectory, locations);
  return locations.map(location => {
    const { id, kind, geonamesId } = location;
    const towns = townsByLocation.get(id);
    return {
      id,
      areaKind: kind === 'city' ? undefined : kind,
      name: location.name,
      regionCode: location.regionCode,
      regionName: location.regionName,
      countryIso3: location.countryIso3,
      countryName: location.countryName,
      currency: location.currency,
      nameKeys: buildNameKeys(location, geonamesId ? settlementsById.get(geonamesId) : undefined),
      townKeys: towns && buildTownKeys(towns),
      priceParity: parities.get(id) ?? null,
    };
  });
}
