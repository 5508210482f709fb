import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { CityField } from '../../components/form/CityField';
import { Icon } from '../../components/Icon';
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
import { ResultPanel } from './components/ResultPanel';

export function CostOfLivingScreen(): ReactNode {
  const { t } = useTranslation();
  const dataset = useDataset();
  const money = useMoney();
  const profile = useAppSelector(selectProfile);
  const [from, setFrom] = useState(() => findCity(dataset, profile?.cityId ?? ''));
  const [to, setTo] = useState<typeof from>();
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

  return (
    <Screen header={<ScreenHeader title={t('offer.costOfLiving.title')} />}>
      {from && to && amount ? (
        <EquivalentAmountCard amount={amount} from={from} to={to} />
      ) : (
        <ResultPanel>
          <Icon name="earth" size={32} color="onBrand" />
          <AppText variant="heading" color="onBrand">
            {t('offer.costOfLiving.promptTitle')}
          </AppText>
          <AppText color="onBrand">{t('offer.costOfLiving.prompt')}</AppText>
        </ResultPanel>
      )}
      <Card>
        <AmountField
          label={t('offer.costOfLiving.amount')}
          currency={currency}
          value={amountText}
          onChangeText={setAmountText}
          hint={amount ? `${money.formatAmount(amount, currency)} · ${currency}` : undefined}
          error={error && describeAmountError(error, maxAmount, t)}
        />
        <CityField
          label={t('offer.costOfLiving.from')}
          cityId={from?.id ?? ''}
          onChange={setFrom}
        />
        <Button
          variant="link"
          icon="swap-vertical"
          label={t('offer.costOfLiving.swap')}
          isDisabled={!from || !to}
          onPress={swapCities}
          style={styles.swapButton}
        />
        <CityField label={t('offer.costOfLiving.to')} cityId={to?.id ?? ''} onChange={setTo} />
      </Card>
      {from && to && <PriceLevelsCard homeCity={from} otherCities={[to]} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  swapButton: { alignSelf: 'center', marginVertical: -spacing.gap },
});
