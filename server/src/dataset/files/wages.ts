import * as v from 'valibot';
import { CurrencyCode, YearMonth } from '../../http/schemas.ts';

/** Multipliers from an area's median to P25, P50, P75 and P90. */
const PercentileFactors = v.tuple([v.number(), v.number(), v.number(), v.number()]);

export const LevelFactors = v.object({
  entry: PercentileFactors,
  mid: PercentileFactors,
  senior: PercentileFactors,
  lead: PercentileFactors,
  executive: PercentileFactors,
});
export type LevelFactors = v.InferOutput<typeof LevelFactors>;

export const WageArea = v.object({
  name: v.string(),
  currency: CurrencyCode,
  sourceName: v.string(),
  vintage: YearMonth,
  agedTo: YearMonth,
  /** Aged annual medians in the order of `occupationCodes`; 0 marks an unpublished figure. */
  medians: v.array(v.number()),
});
export type WageArea = v.InferOutput<typeof WageArea>;

export const WagesFile = v.object({
  occupationCodes: v.array(v.string()),
  /** In the order of `occupationCodes`. */
  levelFactors: v.array(LevelFactors),
  areas: v.record(v.string(), WageArea),
});
export type WagesFile = v.InferOutput<typeof WagesFile>;
