import type { WageTable } from '../../src/dataset/files/wages.ts';

export interface OccupationWage {
  /** Annual, full-time and aged. */
  median: number;
  /** The width of the log pay distribution relative to the occupation's national US width. */
  spread: number;
}
export type WagesByOccupation = Map<string, OccupationWage>;

export interface ModelledTable extends Pick<WageTable, 'currency' | 'sourceName' | 'vintage'> {
  id: string;
  /** Of the area, as users see it. */
  name: string;
  wages: WagesByOccupation;
}

export const MEDIAN_STEP = 1.005;
export const SPREAD_STEP = 0.06;
const MAX_MEDIAN_INDEX = 36 ** 2 - 1;
const MIN_SPREAD_INDEX = 9;
const MAX_SPREAD_INDEX = 35;

export function encodeTable(table: ModelledTable, occupationCodes: string[]): WageTable {
  const { id, wages, currency, sourceName, vintage } = table;
  const baseAmount = Math.floor(Math.min(...[...wages.values()].map(wage => wage.median)));
  const encodeCell = (code: string): string => {
    const wage = wages.get(code);
    if (!wage) return '---';
    const medianIndex = Math.round(Math.log(wage.median / baseAmount) / Math.log(MEDIAN_STEP));
    if (!(medianIndex <= MAX_MEDIAN_INDEX)) {
      throw new Error(`Table ${id}: median ${wage.median} of ${code} is out of range`);
    }
    const spreadIndex = Math.min(
      Math.max(Math.round(wage.spread / SPREAD_STEP), MIN_SPREAD_INDEX),
      MAX_SPREAD_INDEX,
    );
    return medianIndex.toString(36).padStart(2, '0') + spreadIndex.toString(36);
  };
  return {
    currency,
    sourceName,
    vintage,
    baseAmount,
    cells: occupationCodes.map(encodeCell).join(''),
  };
}
