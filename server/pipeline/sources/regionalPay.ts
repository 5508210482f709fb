import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';

/**
 * Returns each region's mean pay over all occupations relative to its country, by NUTS 2 code
 * (`DE21`) in Europe and by ISO 3166-2 code (`JP-13`) in Japan, Australia and South Korea.
 */
export function readRegionalPayLevels(sourceDirectory: string): Map<string, number> {
  const getPath = (name: string): string => join(sourceDirectory, `world/derived/${name}.csv`);
  const europeanLevels = readCsv(
    getPath('europe_regional_pay_level'),
    v.object({ nuts2: v.string(), pay_level: NumberCell }),
  );
  const meanPayByName = new Map(
    readCsv(
      getPath('jp_au_kr_regional_mean_pay'),
      v.object({ country: v.string(), region: v.string(), mean_annual_pay: NumberCell }),
    ).map(row => [`${row.country} ${row.region}`, row.mean_annual_pay]),
  );
  const subdivisions = readCsv(
    getPath('geonames_city_to_region'),
    v.object({ place_code: v.string(), place_name: v.string() }),
  );

  const levels = new Map(europeanLevels.map(row => [row.nuts2, row.pay_level]));
  for (const { place_code: code, place_name: name } of subdivisions) {
    const regionalPay = meanPayByName.get(`${code.slice(0, 2)} ${name}`);
    const nationalPay = meanPayByName.get(`${code.slice(0, 2)} National`);
    if (regionalPay && nationalPay) levels.set(code, regionalPay / nationalPay);
  }
  return levels;
}
