import type Big from 'big.js';
import type { TFunction } from 'i18next';
import type { ComparedOffer } from '../../../domain/offer/compareOffers';
import { PAY_COMPONENTS, sumAmounts } from '../../../domain/offer/compensation';
import { findWinners } from '../../../domain/offer/verdict';
import { VESTING_YEAR_INDEXES } from '../../../domain/offer/vesting';
import type { Money } from '../../../hooks/useMoney';
import { formatPriceIndex } from '../formatPriceIndex';

export interface TableRow {
  label: string;
  /** Null when the figure is not available. */
  getText: (offer: ComparedOffer) => string | null;
  emphasis?: 'total' | 'result' | 'rank';
}

interface TableRows {
  annualRows: TableRow[];
  yearlyRows: TableRow[];
}

export function buildTableRows(
  offers: ComparedOffer[],
  homeCurrency: string,
  money: Money,
  t: TFunction,
): TableRows {
  const buildOfferCurrencyRow = (
    label: string,
    getAmount: (offer: ComparedOffer) => Big | string | undefined,
  ): TableRow => ({
    label,
    getText: offer => money.formatAmount(getAmount(offer) ?? 0, offer.offer.currency),
  });
  const formatHomeAmount = (amount: Big | null): string | null =>
    amount && money.formatWholeAmount(amount, homeCurrency);
  const convertedRow: TableRow = {
    label: t('offer.compare.rows.converted', { currency: homeCurrency }),
    getText: offer => formatHomeAmount(offer.convertedTotal),
  };
  const hasRanking = findWinners(offers).length > 0;
  const hasForeignCurrency = offers.some(({ offer }) => offer.currency !== homeCurrency);

  return {
    annualRows: [
      ...PAY_COMPONENTS.map(component =>
        buildOfferCurrencyRow(
          t(`offer.components.${component}`),
          offer => offer.compensation[component],
        ),
      ),
      {
        ...buildOfferCurrencyRow(t('offer.compare.rows.total'), offer => offer.compensation.total),
        emphasis: 'total',
      },
      ...(hasForeignCurrency ? [convertedRow] : []),
      {
        label: t('offer.compare.rows.priceIndex'),
        getText: offer => formatPriceIndex(offer.priceIndex, money.separators),
      },
      {
        label: t('offer.compare.rows.adjusted'),
        getText: offer => formatHomeAmount(offer.adjustedTotal),
        emphasis: 'result',
      },
      {
        label: t('offer.compare.rows.rank'),
        getText: offer =>
          hasRanking && offer.rank ? String(offer.rank) : t('offer.compare.notRanked'),
        emphasis: 'rank',
      },
    ],
    yearlyRows: [
      buildOfferCurrencyRow(
        t('offer.compare.rows.signingBonus'),
        ({ offer }) => offer.signingBonus,
      ),
      ...VESTING_YEAR_INDEXES.map(index =>
        buildOfferCurrencyRow(
          t('offer.year', { number: index + 1 }),
          offer => offer.yearlyTotals[index],
        ),
      ),
      {
        ...buildOfferCurrencyRow(t('offer.compare.rows.fourYears'), offer =>
          sumAmounts(offer.yearlyTotals),
        ),
        emphasis: 'total',
      },
      {
        label: t('offer.compare.rows.adjusted'),
        getText: offer => formatHomeAmount(offer.adjustedFourYearTotal),
        emphasis: 'result',
      },
    ],
  };
}
