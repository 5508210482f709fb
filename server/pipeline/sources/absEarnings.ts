import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';

export const ABS_VINTAGE = '2025-05';

const WEEKS_PER_YEAR = 52;

/** Returns mean annual earnings by ANZSCO unit group, part-time employees included. */
export function readAbsMeanEarnings(sourceDirectory: string): Map<string, number> {
  return new Map(
    readCsv(
      join(sourceDirectory, 'world/wages/au_abs_eeh_2025.csv'),
      v.object({ anzsco: v.string(), average_weekly_total_cash_earnings: NumberCell }),
    ).map(row => [row.anzsco, row.average_weekly_total_cash_earnings * WEEKS_PER_YEAR]),
  );
}
