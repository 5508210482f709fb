import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import type { PlanOffer } from '../../../domain/entitlement/plans';
import { useMoney } from '../../../hooks/useMoney';
import { sizes, spacing } from '../../../theme';

const LINKS = [
  { screen: 'SubscriptionTerms', labelKey: 'paywall.termsLink' },
  { screen: 'Privacy', labelKey: 'settings.privacy.title' },
] as const;

/** Repeats the price, because on a small phone the plans can be scrolled out of view. */
export function RenewalTerms({ offer }: { offer: PlanOffer }): ReactNode {
  const { t } = useTranslation();
  const price = useMoney().formatAmount(offer.price, offer.currency);
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="secondaryText">
        {t(`paywall.renewal.${offer.plan}`, { price })}
      </AppText>
      {LINKS.map(({ screen, labelKey }) => (
        <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.link}>
          <AppText variant="caption" color="link">
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** Reserves the row's height, so that the footer does not move when the plans load. */
export function RenewalTermsSpacer(): ReactNode {
  return <View style={styles.row} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.gap,
    marginBottom: -spacing.sm,
  },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
