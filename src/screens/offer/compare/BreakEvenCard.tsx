import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { ComparedOffer } from '../../../domain/offer/compareOffers';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';
import { SectionCard } from '../components/SectionCard';

export function BreakEvenCard({ offers }: { offers: ComparedOffer[] }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  if (!offers.some(offer => offer.breakEvenBase)) return null;
  return (
    <SectionCard
      title={t('offer.compare.breakEvenTitle')}
      subtitle={t('offer.compare.breakEvenText', { company: offers[0]?.offer.company })}
    >
      {offers.map(
        ({ id, offer, breakEvenBase }) =>
          breakEvenBase && (
            <View key={id} style={styles.row}>
              <View style={styles.text}>
                <AppText variant="label">{offer.company}</AppText>
                <AppText variant="caption" color="secondaryText">
                  {t('offer.compare.breakEvenRaise', {
                    amount: money.formatWholeAmount(
                      breakEvenBase.minus(offer.base),
                      offer.currency,
                    ),
                  })}
                </AppText>
              </View>
              <AppText variant="subheading">
                {money.formatWholeAmount(breakEvenBase, offer.currency)}
              </AppText>
            </View>
          ),
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
