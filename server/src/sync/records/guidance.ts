import * as v from 'valibot';
import { MAX_STEP_LENGTH } from '../../ai/schemas.ts';
import {
  Amount,
  CalendarDate,
  CurrencyCode,
  JobTitle,
  Level,
  PositiveAmount,
  Timestamp,
} from '../../http/schemas.ts';

const Label = v.pipe(v.string(), v.maxLength(200));

/** The part of a plan that comes from the dataset. Amounts are annual and in `currency`. */
const CareerOutlook = v.object({
  title: JobTitle,
  level: Level,
  cityName: Label,
  isApproximate: v.boolean(),
  currency: CurrencyCode,
  currentPay: v.nullable(PositiveAmount),
  /** Set when `currentPay` was converted to `currency`. */
  rateDate: v.nullable(CalendarDate),
  nextTitle: Label,
  /** Equals `level` for an executive. */
  nextLevel: Level,
  targetPay: Amount,
  /** Null when pay has already reached `targetPay`. */
  gap: v.nullable(PositiveAmount),
  medians: v.pipe(v.array(v.object({ level: Level, median: Amount })), v.maxLength(5)),
  relatedOccupations: v.pipe(
    v.array(
      v.object({ title: Label, median: Amount, increase: Amount, isApproximate: v.boolean() }),
    ),
    v.maxLength(10),
  ),
});

const Step = v.object({
  text: v.pipe(v.string(), v.minLength(1), v.maxLength(MAX_STEP_LENGTH)),
  isDone: v.boolean(),
});

/** A snapshot with the id of its estimate. It stays complete after that estimate is deleted. */
export const Guidance = v.object({
  ...CareerOutlook.entries,
  steps: v.pipe(v.array(Step), v.minLength(3), v.maxLength(5)),
  createdAt: Timestamp,
});

export const namedGuidanceSchemas = { CareerOutlook, Guidance };
