import * as v from 'valibot';

export const Level = v.picklist(['entry', 'mid', 'senior', 'lead', 'executive']);
export type Level = v.InferOutput<typeof Level>;

export const Amount = v.pipe(v.string(), v.regex(/^\d{1,15}(\.\d{1,10})?$/));
export const PositiveAmount = v.pipe(v.string(), v.regex(/^(?=.*[1-9])\d{1,15}(\.\d{1,10})?$/));
export const CurrencyCode = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
export const CityId = v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,100}$/));
export const OccupationCode = v.pipe(v.string(), v.regex(/^[\w.-]{1,40}$/));
export const RecordId = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/));
export const YearMonth = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
export const CalendarDate = v.pipe(v.string(), v.isoDate());
export const JobTitle = v.pipe(v.string(), v.minLength(2), v.maxLength(80));
export const SkillName = v.pipe(v.string(), v.minLength(1), v.maxLength(80));
export const Skills = v.pipe(v.array(SkillName), v.maxLength(10));

/** UTC with milliseconds, as `Date.prototype.toISOString` writes it, so that strings sort by time. */
export const Timestamp = v.pipe(
  v.string(),
  v.regex(/^(19|[2-9]\d)\d{2}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/),
  v.check(text => new Date(text).toJSON() === text, 'must be an existing date and time'),
);

export const commonSchemas = {
  Level,
  Amount,
  PositiveAmount,
  CurrencyCode,
  CityId,
  OccupationCode,
  RecordId,
  YearMonth,
  JobTitle,
  SkillName,
  Skills,
  Timestamp,
};
