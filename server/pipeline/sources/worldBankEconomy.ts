import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv, ScientificNumberCell } from '../readCsv.ts';

export interface EconomyYear {
  countryIso3: string;
  year: number;
  /** The annual average exchange rate. */
  unitsPerUsd: number;
  /** In local currency, at current prices. */
  gdpPerCapita: number;
}

export function readEconomyYears(sourceDirectory: string): EconomyYear[] {
  const getPath = (name: string): string => join(sourceDirectory, `world/prices/wdi_${name}.csv`);
  const iso3ByGeo = new Map(
    readCsv(
      getPath('countries'),
      v.object({ country: v.string(), iso3166_1_alpha3: v.string() }),
    ).map(row => [row.country, row.iso3166_1_alpha3]),
  );
  const usdGdpByKey = new Map(
    readCsv(
      getPath('ny_gdp_pcap_cd'),
      v.object({ geo: v.string(), time: NumberCell, ny_gdp_pcap_cd: NumberCell }),
    ).map(row => [`${row.geo} ${row.time}`, row.ny_gdp_pcap_cd]),
  );
  return readCsv(
    getPath('pa_nus_fcrf'),
    v.object({ geo: v.string(), time: NumberCell, pa_nus_fcrf: ScientificNumberCell }),
  ).flatMap(({ geo, time: year, pa_nus_fcrf: unitsPerUsd }) => {
    const countryIso3 = iso3ByGeo.get(geo);
    const usdGdp = usdGdpByKey.get(`${geo} ${year}`);
    if (!countryIso3 || !usdGdp) return [];
    return { countryIso3, year, unitsPerUsd, gdpPerCapita: usdGdp * unitsPerUsd };
  });
}
