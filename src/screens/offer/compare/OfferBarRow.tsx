import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { ComparedOffer } from '../../../domain/offer/compareOffers';
import { sizes, spacing } from '../../../theme';
import { CompensationBar } from '../components/CompensationBar';
import { getShortName } from './describeVerdict';

interface OfferBarRowProps {
  offer: ComparedOffer;
  /** The total at home prices; null when the home city has no price level. */
  amountText: string | null;
  widthFraction: number;
}

/** One bar of the verdict's chart. It opens the offer's form. */
export function OfferBarRow({ offer, amountText, widthFraction }: OfferBarRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={t('offer.form.editTitle')}
      onPress={() => navigation.navigate('OfferForm', { offerId: offer.id })}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText variant="captionStrong" style={styles.text}>
          {getShortName(offer)}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="secondaryText" style={styles.text}>
            {offer.city?.name}
          </AppText>
          <View style={styles.amount}>
            <AppText variant="captionStrong">{amountText}</AppText>
            <Icon name="chevron-right" size={16} />
          </View>
        </View>
      </View>
      <CompensationBar compensation={offer.compensation} widthFraction={widthFraction} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingVertical: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  text: { flexShrink: 1 },
  details: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  amount: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
});
