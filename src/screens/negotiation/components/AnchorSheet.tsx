import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScriptBasis } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { AmountField } from '../../../components/form/AmountField';
import { TextField } from '../../../components/form/TextField';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import { formatNumber } from '../../../domain/money/formatAmount';
import { parsePercent } from '../../../domain/money/parsePercent';
import {
  applyRaisePercent,
  computeAnchor,
  getRaisePercent,
} from '../../../domain/negotiation/anchor';
import { useMoney } from '../../../hooks/useMoney';
import { usePeriodMoney } from '../../../hooks/usePeriodMoney';
import { describeAmountError } from '../../../i18n/describeAmountError';

interface AnchorSheetProps {
  basis: ScriptBasis;
  amount: string;
  /** Receives the submitted amount, or `amount` after a cancel, once another sheet can open. */
  onHidden: (amount: string) => void;
}

/** Opens when mounted. A raise can be typed as an amount or as a percentage, and each updates the other. */
export function AnchorSheet({ basis, amount, onHidden }: AnchorSheetProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { period, unit, formatPay, formatEquivalentPay, formatInput } = usePeriodMoney(basis);
  const { currency } = basis;
  const payBeforeRaise = basis.offer ? null : basis.currentPay;
  const [isVisible, setIsVisible] = useState(true);
  const [submittedAmount, setSubmittedAmount] = useState(amount);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [amountText, setAmountText] = useState(formatInput(amount));
  const [typedPercent, setTypedPercent] = useState<{ text: string; isValid: boolean } | null>(null);

  const parsed = money.parseAmount(amountText, currency, { period });
  const maxAmountText = money.formatAmount(money.getCurrency(currency).maxAmount, currency);
  const isPercentInvalid = typedPercent?.isValid === false;

  function changeAmount(text: string): void {
    setAmountText(text);
    setTypedPercent(null);
  }

  function changePercent(pay: string, text: string): void {
    const percent = parsePercent(text, money.separators);
    setTypedPercent({ text, isValid: percent !== null });
    if (percent) setAmountText(formatInput(applyRaisePercent(pay, percent)));
  }

  function submitAmount(): void {
    setHasSubmitted(true);
    if (!parsed.amount || isPercentInvalid) return;
    setSubmittedAmount(parsed.amount);
    setIsVisible(false);
  }

  const suggestedAmount = computeAnchor(basis);
  return (
    <BottomSheet
      title={t('negotiation.anchor.sheetTitle')}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={() => onHidden(submittedAmount)}
      footer={<Button label={t('negotiation.anchor.apply')} onPress={submitAmount} />}
    >
      <AmountField
        label={t('negotiation.anchor.amount')}
        currency={currency}
        value={amountText}
        onChangeText={changeAmount}
        onSubmitEditing={submitAmount}
        hint={
          parsed.amount
            ? t('negotiation.anchor.parsed', {
                amount: formatPay(parsed.amount),
                unit,
                equivalent: formatEquivalentPay(parsed.amount),
              })
            : undefined
        }
        error={
          hasSubmitted && !parsed.amount
            ? describeAmountError(parsed.error ?? 'invalid', maxAmountText, t)
            : undefined
        }
        trailing={<AppText color="secondaryText">{unit}</AppText>}
        autoFocus
        selectTextOnFocus
      />
      {payBeforeRaise ? (
        <TextField
          label={t('negotiation.anchor.percent')}
          value={
            typedPercent?.text ??
            (parsed.amount
              ? formatNumber(getRaisePercent(payBeforeRaise, parsed.amount), 1, money.separators)
              : '')
          }
          onChangeText={text => changePercent(payBeforeRaise, text)}
          onSubmitEditing={submitAmount}
          error={
            hasSubmitted && isPercentInvalid ? t('negotiation.anchor.percentError') : undefined
          }
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
          trailing={<AppText color="secondaryText">%</AppText>}
        />
      ) : null}
      {parsed.amount !== suggestedAmount && (
        <Button
          variant="link"
          icon="restore"
          label={t('negotiation.anchor.reset', {
            amount: formatPay(suggestedAmount),
          })}
          onPress={() => changeAmount(formatInput(suggestedAmount))}
        />
      )}
    </BottomSheet>
  );
}
