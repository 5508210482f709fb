import { getCountryDataList } from 'countries-list';

export interface Country {
  iso2: string;
  iso3: string;
  name: string;
  aliases: string[];
  currency: string;
}

/** Antarctica has no currency. Puerto Rico is a region of the United States, as in its wage statistics. */
export const countries: Country[] = getCountryDataList().flatMap(
  ({ iso2, iso3, name, alias = [], currency: [currency] }) =>
    currency && iso2 !== 'PR' ? [{ iso2, iso3, name, aliases: alias, currency }] : [],
);

const countriesByIso2 = new Map(countries.map(country => [country.iso2, country]));

export function findCountry(iso2: string): Country | undefined {
  return countriesByIso2.get(iso2 === 'PR' ? 'US' : iso2);
}
