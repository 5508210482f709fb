import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import type { ComparedOffer } from '../../../domain/offer/compareOffers';
import { PAY_COMPONENTS } from '../../../domain/offer/compensation';
import { shortenName } from '../../../domain/offer/shortenName';
import { getVerdict } from '../../../domain/offer/verdict';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';
import { CompensationBar, CompensationLegend } from '../components/CompensationBar';
import { SectionCard } from '../components/SectionCard';

const MAX_NAME_LENGTH = 28;

const getName = ({ offer }: ComparedOffer): string => shortenName(offer.company, MAX_NAME_LENGTH);

interface VerdictCardProps {
  offers: ComparedOffer[];
  homeCurrency: string;
}

export function VerdictCard({ offers, homeCurrency }: VerdictCardProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const verdict = getVerdict(offers);
  const maxPower = offers[0]?.purchasingPower;
  const approximateCityNames = new Set(
    offers.flatMap(({ city }) =>
      city?.priceParity && city.priceParity.scope !== 'city' ? city.name : [],
    ),
  );
  const drawnComponents = PAY_COMPONENTS.filter(component =>
    offers.some(
      ({ compensation, purchasingPower }) => purchasingPower && compensation[component].gt(0),
    ),
  );

  function describeVerdict(): string {
    if (verdict.kind === 'none') return t('offer.compare.noVerdict');
    if (verdict.kind === 'tie') {
      const names = verdict.winners.map(getName);
      return t('offer.compare.tie', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
    }
    const company = getName(verdict.winner);
    if (!verdict.margin) return t('offer.compare.winnerWithoutMargin', { company });
    const amount = money.formatWholeAmount(verdict.margin, homeCurrency);
    const runnerUp = getName(verdict.runnerUp);
    return offers.length > 2
      ? t('offer.compare.winnerOfMany', { company, amount, runnerUp })
      : t('offer.compare.winner', { company, amount });
  }

  return (
    <SectionCard title={describeVerdict()} text={t('offer.compare.basis')}>
      {offers.map(
        ({ id, offer, city, compensation, purchasingPower, adjustedTotal }) =>
          purchasingPower &&
          maxPower && (
            <View key={id} style={styles.offer}>
              <View style={styles.labels}>
                <AppText variant="captionStrong" style={styles.name}>
                  {shortenName(offer.company, MAX_NAME_LENGTH)} · {city?.name}
                </AppText>
                {adjustedTotal && (
                  <AppText variant="captionStrong">
                    {money.formatWholeAmount(adjustedTotal, homeCurrency)}
                  </AppText>
                )}
              </View>
              <CompensationBar
                compensation={compensation}
                widthFraction={purchasingPower.div(maxPower).toNumber()}
              />
            </View>
          ),
      )}
      {maxPower && <CompensationLegend components={drawnComponents} />}
      {approximateCityNames.size > 0 && (
        <AppText variant="caption" color="secondaryText">
          {t('offer.compare.approximatePrices', { cities: [...approximateCityNames].join(', ') })}
        </AppText>
      )}
      {verdict.kind === 'winner' && verdict.highestPaying && (
        <Notice
          tone="brand"
          icon="lightbulb-outline"
          message={t('offer.compare.costOfLivingReason', {
            company: getName(verdict.highestPaying),
            city: verdict.highestPaying.city?.name,
            winnerCity: verdict.winner.city?.name,
          })}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  name: { flex: 1 },
});
