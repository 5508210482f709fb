import * as v from 'valibot';
import {
  CityId,
  CurrencyCode,
  JobTitle,
  Level,
  OccupationCode,
  PositiveAmount,
  Skills,
} from '../../http/schemas.ts';
import { OptionalPayPeriod } from './payPeriod.ts';

const CANONICAL_TIME_ZONES = new Set(Intl.supportedValuesOf('timeZone'));

/** Constructing a formatter is slow, so only an alias, such as `Asia/Kolkata`, is checked that way. */
function isKnownTimeZone(timeZone: string): boolean {
  if (CANONICAL_TIME_ZONES.has(timeZone)) return true;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Stored once per user, with the id `me`. */
export const Profile = v.object({
  title: JobTitle,
  occupationCode: v.nullable(OccupationCode),
  level: Level,
  cityId: CityId,
  currency: CurrencyCode,
  currentBase: v.nullable(PositiveAmount),
  payPeriod: OptionalPayPeriod,
  skills: Skills,
  timeZone: v.pipe(
    v.string(),
    v.maxLength(64),
    v.check(isKnownTimeZone, 'must be an IANA time zone'),
  ),
});
