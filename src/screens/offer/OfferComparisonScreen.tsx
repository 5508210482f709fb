import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Notice } from '../../components/Notice';
import { findCity } from '../../domain/city/cities';
import { compareOffers } from '../../domain/offer/compareOffers';
import { useDataset } from '../../hooks/useDataset';
import { usePermissions } from '../../hooks/usePermissions';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectHomeCityId, selectOffers } from '../../redux/offers';
import { ComparisonView } from './compare/ComparisonView';
import { HomeCityButton } from './compare/HomeCityButton';

export function OfferComparisonScreen({
  navigation,
  route,
}: RootScreenProps<'OfferComparison'>): ReactNode {
  const { t } = useTranslation();
  const offers = useAppSelector(selectOffers);
  const dataset = useDataset();
  const homeCity = findCity(dataset, useAppSelector(selectHomeCityId));
  const maxOfferCount = usePermissions().maxComparedOfferCount;
  const { offerIds } = route.params;
  const records = useMemo(
    () => offerIds.flatMap(id => offers.find(offer => offer.id === id) ?? []),
    [offerIds, offers],
  );
  const comparison = useMemo(
    () => homeCity && compareOffers(dataset, records, { homeCity, maxOfferCount }),
    [dataset, records, homeCity, maxOfferCount],
  );
  const header = <ScreenHeader title={t('offer.compare.title')} />;

  if (records.length < 2) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="scale-unbalanced"
          title={t('offer.compare.missingTitle')}
          text={t('offer.compare.missingText')}
          action={{ label: t('offer.compare.backToOffers'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const bestOfferId = comparison?.offers.find(({ offer }) => !offer.isCurrentJob)?.id;
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="creation"
          label={t('negotiation.write')}
          onPress={() => navigation.navigate('ScriptForm', { offerId: bestOfferId })}
        />
      }
    >
      <HomeCityButton homeCity={homeCity} />
      {homeCity && comparison ? (
        <ComparisonView comparison={comparison} homeCity={homeCity} />
      ) : (
        <Notice message={t('offer.compare.chooseHomeCity')} />
      )}
    </Screen>
  );
}
