import type { BigSource } from 'big.js';
import { useTranslation } from 'react-i18next';
import { roundMarketAmount } from '../domain/estimate/marketAmount';
import { getAlternatePeriod, getPeriodAmount, type PayPeriod } from '../domain/payPeriod';
import { useMoney } from './useMoney';

/** Formats annual amounts per pay period. */
export interface PeriodMoney {
  period: PayPeriod;
  /** Such as "an hour". */
  unit: string;
  /** With the currency's minor units. */
  formatPay: (annualAmount: BigSource) => string;
  /** Rounded as an estimate. */
  formatMarketAmount: (annualAmount: BigSource) => string;
  /** The same pay in the alternate period, such as "$93,600 a year at 40 hours a week". */
  formatEquivalentPay: (annualAmount: BigSource) => string;
  /** The text that prefills an amount field. */
  formatInput: (annualAmount: string) => string;
}

/** A record without a pay period is shown per year. */
export function usePeriodMoney({
  currency,
  payPeriod: period = 'year',
}: {
  currency: string;
  payPeriod?: PayPeriod;
}): PeriodMoney {
  const { t } = useTranslation();
  const money = useMoney();
  return {
    period,
    unit: t(`fields.pay.units.${period}`),
    formatPay: amount => money.formatAmount(getPeriodAmount(amount, period), currency),
    formatMarketAmount: amount => money.formatAmount(roundMarketAmount(amount, period), currency),
    formatEquivalentPay: amount =>
      t(`fields.pay.equivalents.${period}`, {
        amount: money.formatAmount(getPeriodAmount(amount, getAlternatePeriod(period)), currency),
      }),
    formatInput: amount => money.formatInput(getPeriodAmount(amount, period).toFixed(), currency),
  };
}
