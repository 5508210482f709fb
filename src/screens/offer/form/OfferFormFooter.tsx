import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';
import { useRunningCompensation, type OfferForm } from './useOfferForm';

function RunningTotal({ form }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const currency = useWatch({ control: form.control, name: 'currency' });
  const total = useRunningCompensation(form)?.total;
  return (
    <View accessible style={styles.total}>
      <AppText variant="caption" color="secondaryText">
        {t('offer.form.total')}
      </AppText>
      <AppText variant={total ? 'title' : 'input'} color={total ? 'text' : 'secondaryText'}>
        {total ? money.formatAmount(total, currency) : '—'}
      </AppText>
    </View>
  );
}

interface OfferFormFooterProps {
  form: OfferForm;
  saveLabel: string;
  onSave: () => void;
}

/** One row, so that the fields keep room above the keyboard of a small phone. */
export function OfferFormFooter({ form, saveLabel, onSave }: OfferFormFooterProps): ReactNode {
  const { t } = useTranslation();
  const { isSubmitted, isSubmitting, isSubmitSuccessful, errors } = useFormState({
    control: form.control,
  });
  return (
    <View style={styles.footer}>
      {isSubmitted && Object.keys(errors).length > 0 ? (
        <AppText role="alert" variant="captionStrong" color="error" style={styles.error}>
          {t('offer.form.hasErrors')}
        </AppText>
      ) : (
        <RunningTotal form={form} />
      )}
      <Button
        label={saveLabel}
        isDisabled={isSubmitting || isSubmitSuccessful}
        onPress={onSave}
        style={styles.saveButton}
      />
    </View>
  );
}

/** The summary takes nearly all spare width, so the button keeps its size until it wraps to its own row. */
const SUMMARY_FLEX_GROW = 100;

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  total: { flexGrow: SUMMARY_FLEX_GROW },
  error: { flexGrow: SUMMARY_FLEX_GROW, flexBasis: 120 },
  saveButton: { flexGrow: 1, minWidth: 152 },
});
