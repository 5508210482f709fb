import Big from 'big.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScriptBasis } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { BrandBackground } from '../../../components/BrandBackground';
import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { HeaderPill } from '../../../components/layout/HeaderPill';
import { Notice } from '../../../components/Notice';
import { formatNumber } from '../../../domain/money/formatAmount';
import {
  getRaisePercent,
  isNearP75,
  isOfferAtOrAboveP75,
} from '../../../domain/negotiation/anchor';
import { useMoney } from '../../../hooks/useMoney';
import { usePeriodMoney } from '../../../hooks/usePeriodMoney';
import { radius, sizes, spacing } from '../../../theme';
import { AnchorSheet } from './AnchorSheet';

interface AnchorCardProps {
  basis: ScriptBasis;
  amount: string;
  isEditable?: boolean;
  onChange: (amount: string) => void;
}

/** How the amount compares with the offer or the current pay, and with the market. */
function Comparison({ basis, amount }: Pick<AnchorCardProps, 'basis' | 'amount'>): ReactNode {
  const { t } = useTranslation();
  const { separators } = useMoney();
  const { formatPay, formatMarketAmount } = usePeriodMoney(basis);
  const { offer, currentPay } = basis;

  function describeDifference(): string | null {
    if (offer) {
      const difference = new Big(amount).minus(offer.base);
      if (difference.eq(0)) return t('negotiation.anchor.equalsOffer');
      return t(`negotiation.anchor.${difference.gt(0) ? 'aboveOffer' : 'belowOffer'}`, {
        amount: formatPay(difference.abs()),
      });
    }
    if (!currentPay || new Big(amount).lte(currentPay)) return null;
    return t('negotiation.anchor.raise', {
      percent: formatNumber(getRaisePercent(currentPay, amount), 1, separators),
      amount: formatPay(currentPay),
    });
  }

  function describeMarketPosition(): string | null {
    if (formatPay(amount) === formatMarketAmount(basis.market.p75))
      return t('negotiation.anchor.atP75');
    return isNearP75(basis, amount) ? t('negotiation.anchor.nearP75') : null;
  }

  // No-break spaces make the line wrap between the phrases.
  const text = [describeDifference(), describeMarketPosition()?.replace(/ /g, '\u00a0')]
    .filter(Boolean)
    .join(' · ');
  return text ? (
    <AppText variant="captionStrong" color="onBrand" style={styles.comparison}>
      {text}
    </AppText>
  ) : null;
}

/** The amount to ask for, followed by the notices that qualify it. */
export function AnchorCard({
  basis,
  amount,
  isEditable = true,
  onChange,
}: AnchorCardProps): ReactNode {
  const { t } = useTranslation();
  const { unit, formatPay, formatEquivalentPay } = usePeriodMoney(basis);
  const [isEditing, setIsEditing] = useState(false);
  const { currentPay, cityName, otherCityName } = basis;
  const isStrongOffer = isOfferAtOrAboveP75(basis);

  function finishEditing(newAmount: string): void {
    setIsEditing(false);
    if (newAmount !== amount) onChange(newAmount);
  }

  return (
    <>
      <BrandBackground style={styles.card}>
        <View style={styles.labelRow}>
          <AppText variant="label" color="onBrand">
            {t('negotiation.anchor.label')}
          </AppText>
          {isEditable && (
            <HeaderPill
              icon="pencil"
              label={t('common.edit')}
              accessibilityLabel={t('negotiation.anchor.edit')}
              onPress={() => setIsEditing(true)}
            />
          )}
        </View>
        <HeadlineAmount text={formatPay(amount)} unit={unit} color="onBrand" />
        <AppText variant="caption" color="onBrand">
          {formatEquivalentPay(amount)}
        </AppText>
        <Comparison basis={basis} amount={amount} />
      </BrandBackground>
      {otherCityName ? (
        <Notice
          tone="warning"
          icon="map-marker-alert-outline"
          message={t('negotiation.anchor.otherCity', { cityName, otherCityName })}
        />
      ) : null}
      {isStrongOffer && otherCityName === null && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={t('negotiation.anchor.strongOffer')}
        />
      )}
      {isStrongOffer && otherCityName !== null && (
        <Notice message={t('negotiation.anchor.strongOfferElsewhere', { cityName })} />
      )}
      {currentPay !== null && new Big(amount).lt(currentPay) && (
        <Notice
          tone="warning"
          message={t('negotiation.anchor.belowPay', { amount: formatPay(currentPay), unit })}
        />
      )}
      {isEditing && <AnchorSheet basis={basis} amount={amount} onHidden={finishEditing} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: spacing.sm, borderRadius: radius.card },
  labelRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  comparison: { marginTop: spacing.sm },
});
