import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { createThemedStyles } from '../../../context/ThemeContext';
import { formatDate, formatMonth } from '../../../domain/dates';
import { formatNumber } from '../../../domain/money/formatAmount';
import { useDataset } from '../../../hooks/useDataset';
import { useMoney } from '../../../hooks/useMoney';
import { FIXED_LAYOUT_MAX_FONT_SCALE, radius, spacing } from '../../../theme';

function CountTile({ count, label }: { count: number; label: string }): ReactNode {
  const styles = useStyles();
  const { separators } = useMoney();
  return (
    <View accessible style={styles.tile}>
      <AppText variant="title" color="link" maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
        {formatNumber(count, 0, separators)}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

/** What the dataset on the device covers, and how recent it is. */
export function CoverageCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cities, currencies, occupations, wages } = useDataset();
  const pricedCountries = new Set(
    cities.filter(city => city.priceParity).map(city => city.countryIso3),
  );
  const priceYear = Math.max(...new Set(cities.map(city => city.priceParity?.year ?? 0)));
  const rateDates = currencies.flatMap(({ rate }) => rate?.date ?? []).sort();
  const [oldestRateDate, newestRateDate] = [rateDates[0], rateDates[rateDates.length - 1]];

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('dataset.about.heading')}
      </AppText>
      <AppText color="secondaryText">{t('dataset.about.introduction')}</AppText>
      <View style={styles.tiles}>
        <CountTile count={occupations.length} label={t('dataset.about.occupations')} />
        <CountTile
          count={cities.filter(city => !city.areaKind).length}
          label={t('dataset.about.cities')}
        />
        <CountTile count={pricedCountries.size} label={t('dataset.about.countries')} />
      </View>
      <DetailRow label={t('dataset.about.payDate')} value={formatMonth(wages.agedTo)} />
      <DetailRow label={t('dataset.about.priceYear')} value={String(priceYear)} />
      {newestRateDate && (
        <DetailRow label={t('dataset.about.ratesDate')} value={formatDate(newestRateDate)} />
      )}
      {oldestRateDate && oldestRateDate !== newestRateDate && (
        <DetailRow label={t('dataset.about.oldestRatesDate')} value={formatDate(oldestRateDate)} />
      )}
      <Divider />
      <AppText variant="caption" color="secondaryText">
        {t('dataset.about.updates')}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 76,
    alignItems: 'center',
    paddingVertical: spacing.gap,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.selected,
  },
}));
