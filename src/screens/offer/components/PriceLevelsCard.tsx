import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { City } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { computePriceIndex } from '../../../domain/costOfLiving/convertPurchasingPower';
import { useDataset } from '../../../hooks/useDataset';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';
import { formatPriceIndex } from '../formatPriceIndex';
import { SectionCard } from './SectionCard';

interface PriceLevelsCardProps {
  homeCity: City;
  otherCities: City[];
}

/** The index of each city with `homeCity` at 100, and its source, year and scope. */
export function PriceLevelsCard({ homeCity, otherCities }: PriceLevelsCardProps): ReactNode {
  const { t } = useTranslation();
  const dataset = useDataset();
  const { separators } = useMoney();
  if (!homeCity.priceParity) return null;
  const cities = new Map([homeCity, ...otherCities].map(city => [city.id, city]));
  return (
    <SectionCard
      title={t('offer.compare.sourcesTitle')}
      subtitle={t('offer.compare.sourcesText', { city: homeCity.name })}
    >
      {[...cities.values()].map(
        city =>
          city.priceParity && (
            <View key={city.id} style={styles.row}>
              <View style={styles.text}>
                <View style={styles.heading}>
                  <AppText variant="label">{city.name}</AppText>
                  {city.priceParity.scope !== 'city' && (
                    <Badge tone="warning" label={t(`offer.scopes.${city.priceParity.scope}`)} />
                  )}
                </View>
                <AppText variant="caption" color="secondaryText">
                  {city.priceParity.sourceName}, {city.priceParity.year}
                </AppText>
              </View>
              <AppText variant="subheading">
                {formatPriceIndex(computePriceIndex(dataset, city, homeCity), separators) ?? '—'}
              </AppText>
            </View>
          ),
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
