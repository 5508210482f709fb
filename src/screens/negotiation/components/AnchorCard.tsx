import Big from 'big.js';
import type { TFunction } from 'i18next';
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
import { getHourlyAmount } from '../../../domain/money/parseAmount';
import {
  getRaisePercent,
  isNearP75,
  isOfferAtOrAboveP75,
} from '../../../domain/negotiation/anchor';
import { useMoney, type Money } from '../../../hooks/useMoney';
import { radius, spacing } from '../../../theme';
import { AnchorSheet } from './AnchorSheet';

interface AnchorCardProps {
  basis: ScriptBasis;
  amount: string;
  isEditable?: boolean;
  onChange: (amount: string) => void;
}

function describeDifference(
  { offer, currentPay, currency }: ScriptBasis,
  amount: string,
  money: Money,
  t: TFunction,
): string | null {
  if (offer) {
    const difference = new Big(amount).minus(offer.base);
    if (difference.eq(0)) return t('negotiation.anchor.equalsOffer');
    return t(difference.gt(0) ? 'negotiation.anchor.aboveOffer' : 'negotiation.anchor.belowOffer', {
      amount: money.formatAmount(difference.abs(), currency),
    });
  }
  if (!currentPay || new Big(amount).lte(currentPay)) return null;
  return t('negotiation.anchor.raise', {
    percent: formatNumber(getRaisePercent(currentPay, amount), 1, money.separators),
    amount: money.formatAmount(currentPay, currency),
  });
}

/** The amount to ask for, followed by the notices that qualify it. */
export function AnchorCard({
  basis,
  amount,
  isEditable = true,
  onChange,
}: AnchorCardProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const [isEditing, setIsEditing] = useState(false);
  const { currency, currentPay, cityName, otherCityName } = basis;
  const caption = [
    describeDifference(basis, amount, money, t),
    isNearP75(basis, amount) && t('negotiation.anchor.nearP75'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <BrandBackground style={styles.card}>
        <View style={styles.row}>
          <View>
            <AppText variant="caption" color="onBrand">
              {t('negotiation.anchor.label')}
            </AppText>
            <HeadlineAmount text={money.formatAmount(amount, currency)} color="onBrand" />
          </View>
          {isEditable && (
            <HeaderPill
              icon="pencil"
              label={t('common.edit')}
              accessibilityLabel={t('negotiation.anchor.edit')}
              onPress={() => setIsEditing(true)}
            />
          )}
        </View>
        <AppText variant="caption" color="onBrand">
          {t('negotiation.anchor.hourly', {
            amount: money.formatAmount(getHourlyAmount(amount), currency),
          })}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="onBrand">
            {caption}
          </AppText>
        ) : null}
      </BrandBackground>
      {otherCityName ? (
        <Notice
          tone="warning"
          icon="map-marker-alert-outline"
          message={t('negotiation.anchor.otherCity', { cityName, otherCityName })}
        />
      ) : null}
      {isOfferAtOrAboveP75(basis) && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={t('negotiation.anchor.strongOffer')}
        />
      )}
      {currentPay !== null && new Big(amount).lt(currentPay) && (
        <Notice
          tone="warning"
          message={t('negotiation.anchor.belowPay', {
            amount: money.formatAmount(currentPay, currency),
          })}
        />
      )}
      {isEditing && (
        <AnchorSheet
          basis={basis}
          amount={amount}
          onChange={onChange}
          onHidden={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radius.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
