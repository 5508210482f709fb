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

function isKnownTimeZone(timeZone: string): boolean {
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
  skills: Skills,
  timeZone: v.pipe(
    v.string(),
    v.maxLength(64),
    v.check(isKnownTimeZone, 'must be an IANA time zone'),
  ),
});
