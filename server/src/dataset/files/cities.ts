import * as v from 'valibot';
import { CityId, CurrencyCode, PositiveAmount } from '../../http/schemas.ts';

export const City = v.object({
  id: CityId,
  name: v.string(),
  regionCode: v.string(),
  regionName: v.string(),
  countryIso3: v.string(),
  countryName: v.string(),
  currency: CurrencyCode,
  /** Keys of `wages.areas`, from the city's own area to its country. */
  wageAreaIds: v.array(v.string()),
  /** Local currency units that buy what USD 1 buys in the United States on average. */
  priceParity: v.nullable(
    v.object({
      value: PositiveAmount,
      scope: v.picklist(['city', 'region', 'country']),
      sourceName: v.string(),
      year: v.number(),
    }),
  ),
});
export type City = v.InferOutput<typeof City>;

/** Ordered by size, largest first. */
export const CitiesFile = v.array(City);
