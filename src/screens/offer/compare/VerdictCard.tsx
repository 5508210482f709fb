import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import type { ComparedOffer, Comparison } from '../../../domain/offer/compareOffers';
import { PAY_COMPONENTS } from '../../../domain/offer/compensation';
import { getVerdict } from '../../../domain/offer/verdict';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';
import { CompensationLegend } from '../components/CompensationBar';
import { SectionCard } from '../components/SectionCard';
import { describeVerdict, listVerdictNotes } from './describeVerdict';
import { OfferBarRow } from './OfferBarRow';

function UnrankedNotice({ offer, city, unrankedReason }: ComparedOffer): ReactNode {
  const { t } = useTranslation();
  if (!unrankedReason) return null;
  const reason =
    unrankedReason === 'missingRate'
      ? t('offer.missingRate', { from: offer.currency, to: city?.currency })
      : t('offer.missingIndex', { city: city?.name ?? t('offer.compare.itsCity') });
  return (
    <Notice
      tone="warning"
      message={t('offer.compare.unranked', { company: offer.company, reason })}
    />
  );
}

function LockedNotice({ offers, lockedOffers }: Comparison): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (lockedOffers.length === 0) return null;
  return (
    <Notice
      tone="brand"
      icon="lock-outline"
      message={t('offer.compare.lockedNotice', {
        count: lockedOffers.length,
        company: lockedOffers[0]?.company,
        maxCount: offers.length,
      })}
      action={{
        label: t('offer.compare.seePro'),
        onPress: () => navigation.navigate('Paywall', { reason: 'comparison' }),
      }}
    />
  );
}

interface VerdictCardProps {
  comparison: Comparison;
  homeCurrency: string;
}

export function VerdictCard({ comparison, homeCurrency }: VerdictCardProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { offers } = comparison;
  const verdict = getVerdict(offers);
  const hasVerdict = verdict.kind !== 'none';
  const rankedOffers = hasVerdict ? offers.filter(offer => offer.rank !== null) : [];
  const maxPower = Number(rankedOffers[0]?.purchasingPower);
  const margin = verdict.kind === 'winner' ? verdict.margin : null;
  const marginText = margin && money.formatWholeAmount(margin, homeCurrency);
  const notes = listVerdictNotes(verdict, rankedOffers, t);
  return (
    <SectionCard
      title={describeVerdict(verdict, { offerCount: offers.length, marginText }, t)}
      subtitle={t(hasVerdict ? 'offer.compare.basis' : 'offer.compare.noVerdictText')}
    >
      {hasVerdict && (
        <View style={styles.chart}>
          {rankedOffers.map(offer => (
            <OfferBarRow
              key={offer.id}
              offer={offer}
              amountText={
                offer.adjustedTotal && money.formatWholeAmount(offer.adjustedTotal, homeCurrency)
              }
              widthFraction={Number(offer.purchasingPower) / maxPower}
            />
          ))}
        </View>
      )}
      {hasVerdict && (
        <CompensationLegend
          components={PAY_COMPONENTS.filter(component =>
            rankedOffers.some(({ compensation }) => compensation[component].gt(0)),
          )}
        />
      )}
      {offers.map(offer => (
        <UnrankedNotice key={offer.id} {...offer} />
      ))}
      <LockedNotice {...comparison} />
      {notes.length > 0 && <Divider />}
      {notes.map(({ icon, text }) => (
        <View key={icon} style={styles.note}>
          <Icon name={icon} size={18} color="link" />
          <AppText variant="caption" color="secondaryText" style={styles.noteText}>
            {text}
          </AppText>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  chart: { marginVertical: -6 },
  note: { flexDirection: 'row', gap: spacing.sm },
  noteText: { flex: 1 },
});
