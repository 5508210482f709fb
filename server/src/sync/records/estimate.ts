import * as v from 'valibot';
import {
  Amount,
  CalendarDate,
  CityId,
  CurrencyCode,
  JobTitle,
  Level,
  OccupationCode,
  PositiveAmount,
  SkillName,
  Timestamp,
  YearMonth,
} from '../../http/schemas.ts';
import { OptionalPayPeriod } from './payPeriod.ts';

const Label = v.pipe(v.string(), v.maxLength(200));

/** A snapshot: it holds everything that its result screen shows, and no dataset update changes it. */
export const Estimate = v.object({
  title: JobTitle,
  occupationCode: OccupationCode,
  occupationTitle: Label,
  level: Level,
  cityId: CityId,
  cityName: Label,
  skills: v.pipe(
    v.array(v.object({ name: SkillName, premiumPercent: v.nullable(v.number()) })),
    v.maxLength(10),
  ),
  appliedPremiumPercent: v.number(),
  currency: CurrencyCode,
  medianBeforeSkills: Amount,
  p25: Amount,
  p50: Amount,
  p75: Amount,
  p90: Amount,
  currentBase: v.nullable(PositiveAmount),
  payPeriod: OptionalPayPeriod,
  convertedFrom: v.nullable(
    v.object({ amount: PositiveAmount, currency: CurrencyCode, rateDate: CalendarDate }),
  ),
  score: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100))),
  band: v.nullable(v.picklist(['underpaid', 'fair', 'well'])),
  isApproximate: v.boolean(),
  areaName: Label,
  sourceName: Label,
  vintage: YearMonth,
  agedTo: YearMonth,
  createdAt: Timestamp,
});

/** One unit of the free monthly quota. It has the id of its estimate and cannot be deleted. */
export const EstimateUsage = v.object({ month: YearMonth });
