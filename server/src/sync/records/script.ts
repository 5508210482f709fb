import * as v from 'valibot';
import {
  Amount,
  CalendarDate,
  CurrencyCode,
  JobTitle,
  Level,
  PositiveAmount,
  RecordId,
  Timestamp,
} from '../../http/schemas.ts';
import { OptionalPayPeriod } from './payPeriod.ts';

const Label = v.pipe(v.string(), v.maxLength(200));
const Section = v.pipe(v.string(), v.maxLength(2000));

/** The figures behind a script's anchor. Amounts are annual and in `currency`. */
const ScriptBasis = v.object({
  title: JobTitle,
  level: Level,
  /** The city of the market figures. */
  cityName: Label,
  isApproximate: v.boolean(),
  currency: CurrencyCode,
  market: v.object({ p25: Amount, p50: Amount, p75: Amount, p90: Amount }),
  /** Null in a script that asks for a raise. */
  offer: v.nullable(v.object({ company: Label, base: PositiveAmount })),
  /** Set when the job is not in the city of the market figures. */
  otherCityName: v.nullable(Label),
  currentPay: v.nullable(Amount),
  payPeriod: OptionalPayPeriod,
  /** Set when a figure was converted to `currency`. */
  rateDate: v.nullable(CalendarDate),
});

/** A snapshot: it stays complete after its estimate or offer is deleted. */
export const Script = v.object({
  ...ScriptBasis.entries,
  estimateId: RecordId,
  offerId: v.nullable(RecordId),
  anchorAmount: PositiveAmount,
  /** `anchorAmount` as written in `sections.anchor`, because devices differ in their separators. */
  anchorText: Label,
  sections: v.object({
    opener: Section,
    anchor: Section,
    justification: Section,
    pushback: Section,
    close: Section,
  }),
  createdAt: Timestamp,
});

export const namedScriptSchemas = { ScriptBasis, Script };
