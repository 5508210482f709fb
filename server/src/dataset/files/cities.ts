import * as v from 'valibot';
import { CityId, CurrencyCode, PositiveAmount } from '../../http/schemas.ts';

/** A selectable location: a city, or the rest of a region or country. */
export const City = v.object({
  id: CityId,
  /** Absent for a city. */
  areaKind: v.optional(v.picklist(['region', 'country'])),
  /** Reads correctly after "in": `Chicago`, `Illinois`, `the Netherlands`. */
  name: v.string(),
  regionCode: v.string(),
  regionName: v.string(),
  countryIso3: v.string(),
  countryName: v.string(),
  currency: CurrencyCode,
  /** Search keys of every name, as `|munich|munchen|`. Absent where the only key is `name` in lower case. */
  nameKeys: v.optional(v.string()),
  /** Search keys and region codes of the smaller towns that this location stands for, as `|evanston,IL|`. */
  townKeys: v.optional(v.string()),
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

/** Cities, then regions and countries, each largest first. */
export const CitiesFile = v.array(City);
