import * as v from 'valibot';
import { CurrencyCode, YearMonth } from '../../http/schemas.ts';

/** Multipliers from an occupation's median to P25, P50, P75 and P90, at a spread of 1. */
const PercentileFactors = v.tuple([v.number(), v.number(), v.number(), v.number()]);
export type PercentileFactors = v.InferOutput<typeof PercentileFactors>;

export const LevelFactors = v.object({
  entry: PercentileFactors,
  mid: PercentileFactors,
  senior: PercentileFactors,
  lead: PercentileFactors,
  executive: PercentileFactors,
});
export type LevelFactors = v.InferOutput<typeof LevelFactors>;

export const WageTable = v.object({
  currency: CurrencyCode,
  sourceName: v.string(),
  vintage: YearMonth,
  /** The aged annual median at median index 0. */
  baseAmount: v.number(),
  /**
   * Three characters per occupation, in the order of `occupationCodes`: a median index of two base-36
   * digits and a spread index of one, or `---` for no figure. The median is
   * `baseAmount * medianStep ** medianIndex`, and the spread is `spreadIndex * spreadStep`.
   */
  cells: v.pipe(v.string(), v.regex(/^([0-9a-z]{3}|---)*$/)),
});
export type WageTable = v.InferOutput<typeof WageTable>;

/** A table as it applies to a location. */
export const WageArea = v.object({
  name: v.string(),
  tableId: v.string(),
  /** The location's pay level relative to the table's. */
  payFactor: v.number(),
  isApproximate: v.boolean(),
});
export type WageArea = v.InferOutput<typeof WageArea>;

export const WagesFile = v.object({
  agedTo: YearMonth,
  medianStep: v.number(),
  spreadStep: v.number(),
  occupationCodes: v.array(v.string()),
  /** In the order of `occupationCodes`. A lookup raises each factor to the power of the cell's spread. */
  levelFactors: v.array(LevelFactors),
  /** The management occupation that an occupation's executives belong to, where there is one. */
  managementCodes: v.record(v.string(), v.string()),
  tables: v.record(v.string(), WageTable),
  /** A lookup uses the first area of the location's list whose table has the occupation. */
  areaLists: v.array(v.array(WageArea)),
  areaListIndexByCityId: v.record(v.string(), v.number()),
});
export type WagesFile = v.InferOutput<typeof WagesFile>;
