import { groupBy } from '../groupBy.ts';
import { countries, type Country } from './countries.ts';
import { findNearest } from './findNearest.ts';
import { listSettlements, type CodedSettlement } from './listSettlements.ts';
import { LONDON_REGION_CODE } from './regions.ts';
import { toSearchKey } from './searchKeys.ts';

export interface Location {
  /** `usa-il-chicago`, `gbr-london`, `usa-il`, `usa`. */
  id: string;
  kind: 'city' | 'region' | 'country';
  /** Reads correctly after "in": `Chicago`, `Illinois`, `the Netherlands`. */
  name: string;
  countryIso2: string;
  countryIso3: string;
  countryName: string;
  currency: string;
  geonamesId: number | null;
  admin1Code: string;
  /** US state or `PR`, Canadian province, Australian state or UK ITL 1 region (`TLI`); otherwise empty. */
  regionCode: string;
  regionName: string;
  /** Of a US metropolitan area. */
  cbsaCode: string | null;
  /** NUTS 3 or ITL 3 (`DE212`, `TLD33`) where the crosswalk lists the city, otherwise NUTS 2 or ITL 1. */
  nutsCode: string | null;
  /** ISO 3166-2 (`JP-13`) in Australia, Canada, Japan, New Zealand, South Korea and Taiwan. */
  isoSubdivisionCode: string | null;
  /** For a region or country, the sum over its settlements. */
  population: number;
  latitude: number | null;
  longitude: number | null;
}

/** Below 100,000, because the GeoNames populations are several years old. */
const MIN_CITY_POPULATION = 90_000;
/** GeoNames files some large cities, such as Navi Mumbai, as districts of a neighbour. */
const MIN_DISTRICT_POPULATION = 500_000;
const MAX_NEIGHBOUR_KILOMETRES = 40;
const NUTS_PREFIX = 'NUTS-';

const COMMON_NAMES: Record<string, string> = {
  'Frankfurt am Main': 'Frankfurt',
  Genève: 'Geneva',
  Köln: 'Cologne',
  'New York City': 'New York',
  Québec: 'Québec City',
  'Saint Simons Island': 'St. Simons',
  Sevilla: 'Seville',
};
const NAME_WITH_ARTICLE =
  /^(United|Netherlands|Philippines|Bahamas|Gambia|Maldives|Comoros|Seychelles|District|Isle|East of)\b|\b(Republic|Islands|Midlands|Territory|Territories)\b/;

function isSelectable(settlement: CodedSettlement): boolean {
  const { featureCode, population, isPrincipalCity, subdivisionCode, region } = settlement;
  if (isPrincipalCity || featureCode === 'PPLC') return true;
  if (['PPLH', 'PPLQ'].includes(featureCode) || region.code === LONDON_REGION_CODE) return false;
  // Every US city of this size lies in a metro, so one outside them has a wrong population.
  if (settlement.countryIso2 === 'US' && settlement.cbsaCode === null) return false;
  if (featureCode === 'PPLX') return population >= MIN_DISTRICT_POPULATION;
  return population >= MIN_CITY_POPULATION || subdivisionCode !== null;
}

function addArticle(name: string): string {
  return NAME_WITH_ARTICLE.test(name) ? `the ${name}` : name;
}

function toId(...parts: string[]): string {
  return toSearchKey(parts.join(' ')).replaceAll(' ', '-');
}

/** The crosswalk omits cities close to a larger one, so they take its NUTS 2 region. */
function findSubdivisionCodes(
  city: CodedSettlement,
  listedCities: CodedSettlement[],
): Pick<Location, 'nutsCode' | 'isoSubdivisionCode'> {
  const neighbours = listedCities.filter(
    ({ country, admin1Code }) => country === city.country && admin1Code === city.admin1Code,
  );
  const sameDistrict = neighbours.filter(({ admin2Code }) => admin2Code === city.admin2Code);
  const code = city.subdivisionCode ?? neighbours[0]?.subdivisionCode ?? null;
  if (!code?.startsWith(NUTS_PREFIX)) return { nutsCode: null, isoSubdivisionCode: code };

  const toCodes = (nutsCode?: string): ReturnType<typeof findSubdivisionCodes> => ({
    nutsCode: nutsCode || null,
    isoSubdivisionCode: null,
  });
  // London spans 21 ITL 3 areas.
  if (city.subdivisionCode && city.region.code !== LONDON_REGION_CODE)
    return toCodes(code.slice(NUTS_PREFIX.length));
  if (city.countryIso2 === 'GB') return toCodes(city.region.code);
  const neighbour =
    findNearest(city, sameDistrict) ?? findNearest(city, neighbours, MAX_NEIGHBOUR_KILOMETRES);
  return toCodes(neighbour?.subdivisionCode?.slice(NUTS_PREFIX.length, -1));
}

function createCountryLocation(country: Country, settlements: CodedSettlement[]): Location {
  return {
    id: toId(country.iso3),
    kind: 'country',
    name: addArticle(country.name),
    countryIso2: country.iso2,
    countryIso3: country.iso3,
    countryName: country.name,
    currency: country.currency,
    geonamesId: null,
    admin1Code: '',
    regionCode: '',
    regionName: '',
    cbsaCode: null,
    nutsCode: null,
    isoSubdivisionCode: null,
    population: settlements.reduce((sum, { population }) => sum + population, 0),
    latitude: null,
    longitude: null,
  };
}

function listRegions(country: Country, settlements: CodedSettlement[]): Location[] {
  const isUk = country.iso2 === 'GB';
  return [...groupBy(settlements, ({ region }) => region.code).values()].flatMap(members => {
    const [largest] = members;
    // Greater London is the city of London.
    if (!largest?.region.code || largest.region.code === LONDON_REGION_CODE) return [];
    const { code, name } = largest.region;
    return {
      ...createCountryLocation(country, members),
      id: toId(country.iso3, isUk ? name : code),
      kind: 'region' as const,
      name: addArticle(name),
      admin1Code: largest.admin1Code,
      regionCode: code,
      regionName: name,
      nutsCode: isUk ? code : null,
      isoSubdivisionCode: ['AU', 'CA'].includes(country.iso2) ? `${country.iso2}-${code}` : null,
    };
  });
}

function listCities(settlements: CodedSettlement[]): Location[] {
  const listedCities = settlements.filter(({ subdivisionCode }) => subdivisionCode !== null);
  const usedIds = new Set<string>();
  return settlements.filter(isSelectable).flatMap(city => {
    const { country, region } = city;
    const name = COMMON_NAMES[city.name] ?? city.name;
    const candidateIds =
      country.iso3 === 'USA'
        ? [toId(country.iso3, region.code, name)]
        : [toId(country.iso3, name), toId(country.iso3, region.name, name)];
    // A smaller namesake in the same region could not be told apart in the picker.
    const id = candidateIds.find(candidateId => !usedIds.has(candidateId));
    if (id === undefined) return [];
    for (const candidateId of candidateIds) usedIds.add(candidateId);
    return {
      ...createCountryLocation(country, [city]),
      ...findSubdivisionCodes(city, listedCities),
      id,
      kind: 'city' as const,
      name,
      geonamesId: city.geonamesId,
      admin1Code: city.admin1Code,
      regionCode: region.code,
      regionName: region.name,
      cbsaCode: city.cbsaCode,
      latitude: city.latitude,
      longitude: city.longitude,
    };
  });
}

/** Cities, then regions and countries, each largest first. */
export function selectLocations(settlements: CodedSettlement[]): Location[] {
  const settlementsByCountry = groupBy(settlements, ({ country }) => country.iso2);
  const areas = countries.flatMap(country => {
    const members = settlementsByCountry.get(country.iso2);
    return members
      ? [...listRegions(country, members), createCountryLocation(country, members)]
      : [];
  });
  return [
    ...listCities(settlements),
    ...areas.sort((left, right) => right.population - left.population),
  ];
}

export function listLocations(sourceDirectory: string): Location[] {
  return selectLocations(listSettlements(sourceDirectory));
}
