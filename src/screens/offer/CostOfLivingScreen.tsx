import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { City } from '../../api/generated';
import { Button } from '../../components/Button';
import { AmountField } from '../../components/form/AmountField';
import { CityField } from '../../components/form/CityField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { findCity } from '../../domain/city/cities';
import { convertPurchasingPower } from '../../domain/costOfLiving/convertPurchasingPower';
import { useDataset } from '../../hooks/useDataset';
import { useMoney } from '../../hooks/useMoney';
import { describeAmountError } from '../../i18n/describeAmountError';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/profile';
import { spacing } from '../../theme';
import { EquivalentAmountCard } from './components/EquivalentAmountCard';
import { PriceLevelsCard } from './components/PriceLevelsCard';
import { MessagePanel } from './components/ResultPanel';

export function CostOfLivingScreen(): ReactNode {
  const { t } = useTranslation();
  const dataset = useDataset();
  const money = useMoney();
  const profile = useAppSelector(selectProfile);
  const [from, setFrom] = useState(() => findCity(dataset, profile?.cityId ?? ''));
  const [to, setTo] = useState<City>();
  const currency = from?.currency ?? profile?.currency ?? 'USD';
  const [amountText, setAmountText] = useState(
    profile?.currency === currency ? money.formatInput(profile.currentBase, currency) : '',
  );
  const { amount, error } = money.parseAmount(amountText, currency);
  const maxAmount = money.formatAmount(money.getCurrency(currency).maxAmount, currency);

  /** Across currencies, the result becomes the amount: the same digits would mean another value. */
  function swapCities(): void {
    if (from && to && amount && from.currency !== to.currency) {
      const result = convertPurchasingPower(dataset, { amount, currency, city: from }, to);
      if (!result.error) setAmountText(money.formatInput(result.amount.toFixed(), to.currency));
    }
    setFrom(to);
    setTo(from);
  }

  function describeAmount(formattedAmount: string): string {
    return from
      ? t('offer.costOfLiving.parsedAmount', { amount: formattedAmount, city: from.name })
      : formattedAmount;
  }

  function describeNextStep(): string {
    if (!from) return t('offer.costOfLiving.chooseCities');
    return to
      ? t('offer.costOfLiving.enterAmount')
      : t('offer.costOfLiving.chooseCity', { city: from.name });
  }

  return (
    <Screen header={<ScreenHeader title={t('offer.costOfLiving.title')} />}>
      {from && to && amount ? (
        <EquivalentAmountCard amount={amount} from={from} to={to} />
      ) : (
        <MessagePanel
          icon="earth"
          title={t('offer.costOfLiving.promptTitle')}
          text={describeNextStep()}
        />
      )}
      <AmountField
        label={t('offer.costOfLiving.amount')}
        currency={currency}
        value={amountText}
        onChangeText={setAmountText}
        hint={amount ? describeAmount(money.formatAmount(amount, currency)) : undefined}
        error={error && describeAmountError(error, maxAmount, t)}
      />
      <CityField label={t('offer.costOfLiving.from')} cityId={from?.id ?? ''} onChange={setFrom} />
      <Button
        variant="link"
        icon="swap-vertical"
        label={t('offer.costOfLiving.swap')}
        isDisabled={!from || !to}
        onPress={swapCities}
        style={styles.swapButton}
      />
      <CityField label={t('offer.costOfLiving.to')} cityId={to?.id ?? ''} onChange={setTo} />
      {from && to?.priceParity && <PriceLevelsCard homeCity={from} otherCities={[to]} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  swapButton: { alignSelf: 'center', marginVertical: -spacing.gap },
});
