import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { Notice } from '../../../components/Notice';
import {
  computePriceIndex,
  convertPurchasingPower,
} from '../../../domain/costOfLiving/convertPurchasingPower';
import { formatDate } from '../../../domain/dates';
import { convertAmount } from '../../../domain/money/currency';
import { useDataset } from '../../../hooks/useDataset';
import { useMoney } from '../../../hooks/useMoney';
import { MessagePanel, ResultPanel } from './ResultPanel';

interface EquivalentAmountCardProps {
  /** In the currency of `from`. */
  amount: string;
  from: City;
  to: City;
}

export function EquivalentAmountCard({ amount, from, to }: EquivalentAmountCardProps): ReactNode {
  const { t } = useTranslation();
  const dataset = useDataset();
  const money = useMoney();
  const result = convertPurchasingPower(
    dataset,
    { amount, currency: from.currency, city: from },
    to,
  );
  if (result.error) {
    const city = from.priceParity ? to.name : from.name;
    return (
      <MessagePanel
        icon="map-marker-question-outline"
        title={t('offer.costOfLiving.missingIndexTitle', { city })}
        text={t('offer.costOfLiving.missingIndexText')}
      />
    );
  }

  const amountText = money.formatWholeAmount(result.amount, to.currency);
  const converted = convertAmount(
    result.amount,
    money.getCurrency(to.currency),
    money.getCurrency(from.currency),
  );
  const percentChange = computePriceIndex(dataset, to, from)?.round().minus(100).toNumber();

  function describePrices(percent: number): string {
    const names = { from: from.name, to: to.name };
    if (percent === 0) return t('offer.costOfLiving.same', names);
    return t(percent > 0 ? 'offer.costOfLiving.higher' : 'offer.costOfLiving.lower', {
      ...names,
      percent: Math.abs(percent),
    });
  }

  return (
    <>
      <ResultPanel>
        <AppText color="onBrand">{t('offer.costOfLiving.resultLabel', { city: to.name })}</AppText>
        <HeadlineAmount text={amountText} color="onBrand" />
        {converted?.rateDate ? (
          <AppText variant="label" color="onBrand">
            {t('offer.costOfLiving.converted', {
              amount: money.formatWholeAmount(converted.amount, from.currency),
              date: formatDate(converted.rateDate),
            })}
          </AppText>
        ) : null}
        <AppText variant="caption" color="onBrand">
          {percentChange !== undefined && `${describePrices(percentChange)} `}
          {t('offer.costOfLiving.beforeTax')}
        </AppText>
      </ResultPanel>
      {!converted && (
        <Notice message={t('offer.missingRate', { from: from.currency, to: to.currency })} />
      )}
    </>
  );
}
