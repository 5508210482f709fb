import Big, { type BigSource } from 'big.js';

export const PAY_PERIODS = ['year', 'month', 'hour'] as const;
export type PayPeriod = (typeof PAY_PERIODS)[number];

const PERIOD_COUNT_PER_YEAR: Record<PayPeriod, number> = { year: 1, month: 12, hour: 2080 };

export function getPeriodAmount(annualAmount: BigSource, period: PayPeriod = 'year'): Big {
  return new Big(annualAmount).div(PERIOD_COUNT_PER_YEAR[period]);
}

export function getAnnualAmount(periodAmount: BigSource, period: PayPeriod = 'year'): Big {
  return new Big(periodAmount).times(PERIOD_COUNT_PER_YEAR[period]);
}

/** The period in which an amount per `period` is also shown. */
export function getAlternatePeriod(period: PayPeriod = 'year'): PayPeriod {
  return period === 'year' ? 'hour' : 'year';
}
