import * as v from 'valibot';

export const CODE_COLUMN = 'O*NET-SOC Code';

/** A SOC code followed by the number of a specialty: `29-1141.03`. */
export const OnetCode = v.pipe(v.string(), v.regex(/^\d{2}-\d{4}\.\d{2}$/));

export function getSocCode(onetCode: string): string {
  return onetCode.slice(0, '00-0000'.length);
}

export function isBaseOccupation(onetCode: string): boolean {
  return onetCode.endsWith('.00');
}
