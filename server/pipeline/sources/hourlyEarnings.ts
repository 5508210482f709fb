import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';

/** Returns the newest month of US average hourly earnings, and their growth since `fromMonth`. */
export function readUsWageGrowth(
  sourceDirectory: string,
  fromMonth: string,
): { factor: number; agedTo: string } {
  const path = join(sourceDirectory, 'us/bls_ces_average_hourly_earnings.csv');
  const months = readCsv(path, v.object({ date: v.string(), value: NumberCell }));
  const firstMonth = months.find(month => month.date.startsWith(fromMonth));
  const latestMonth = months.at(-1);
  if (!firstMonth || !latestMonth) throw new Error(`${path}: no row for ${fromMonth}`);
  return { factor: latestMonth.value / firstMonth.value, agedTo: latestMonth.date.slice(0, 7) };
}
