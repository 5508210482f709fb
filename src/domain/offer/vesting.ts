import Big from 'big.js';
import type { EquityGrant } from '../../api/generated';
import { serializeAmount } from '../money/currency';

export const VESTING_YEAR_INDEXES = [0, 1, 2, 3] as const;

export const VESTING_SCHEDULES = ['even', 'backLoaded', 'custom'] as const;
export type VestingSchedule = (typeof VESTING_SCHEDULES)[number];

export const PERCENTS_BY_SCHEDULE = {
  even: ['25', '25', '25', '25'],
  backLoaded: ['5', '15', '40', '40'],
};

export function getVestingSchedule(vestingPercents: string[]): VestingSchedule {
  const presetSchedule = (['even', 'backLoaded'] as const).find(
    schedule => PERCENTS_BY_SCHEDULE[schedule].join() === vestingPercents.join(),
  );
  return presetSchedule ?? 'custom';
}

/** The value that vests in each of years 1 to 4. */
export function computeVestedAmounts({ value, vestingPercents }: EquityGrant): Big[] {
  const valuePerPercent = new Big(value).times(0.01);
  return VESTING_YEAR_INDEXES.map(index => valuePerPercent.times(vestingPercents[index] ?? 0));
}

/** The four-year average, which is the same for every schedule. */
export function computeAnnualEquity(grantValue: string): string {
  return serializeAmount(new Big(grantValue).div(VESTING_YEAR_INDEXES.length));
}
