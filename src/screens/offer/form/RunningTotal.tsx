import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';
import { CompensationBar } from '../components/CompensationBar';
import { useRunningCompensation, type OfferForm } from './useOfferForm';

export function RunningTotal({ form }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const currency = useWatch({ control: form.control, name: 'currency' });
  const compensation = useRunningCompensation(form);
  return (
    <View style={styles.total}>
      <View style={styles.row}>
        <AppText color="secondaryText">{t('offer.form.total')}</AppText>
        <AppText variant="title">
          {compensation ? money.formatAmount(compensation.total, currency) : '—'}
        </AppText>
      </View>
      {compensation && <CompensationBar compensation={compensation} height={6} />}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { gap: spacing.xs, marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
