import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CityField } from '../../components/form/CityField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Notice } from '../../components/Notice';
import { findCity } from '../../domain/city/cities';
import { compareOffers } from '../../domain/offer/compareOffers';
import { useDataset } from '../../hooks/useDataset';
import { usePermissions } from '../../hooks/usePermissions';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectOffers } from '../../redux/offers';
import { selectProfile } from '../../redux/profile';
import { ComparisonView } from './compare/ComparisonView';

export function OfferComparisonScreen({
  navigation,
  route,
}: RootScreenProps<'OfferComparison'>): ReactNode {
  const { t } = useTranslation();
  const offers = useAppSelector(selectOffers);
  const profile = useAppSelector(selectProfile);
  const [homeCityId, setHomeCityId] = useState(profile?.cityId ?? '');
  const dataset = useDataset();
  const maxOfferCount = usePermissions().maxComparedOfferCount;
  const homeCity = findCity(dataset, homeCityId);
  const records = route.params.offerIds.flatMap(id => offers.find(offer => offer.id === id) ?? []);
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

  const rankedOffers =
    homeCity && compareOffers(dataset, records, { homeCity, maxOfferCount }).offers;
  const bestOfferId = rankedOffers?.find(({ offer }) => !offer.isCurrentJob)?.id;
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
      <CityField
        label={t('offer.compare.homeCity')}
        cityId={homeCityId}
        onChange={city => setHomeCityId(city.id)}
      />
      {homeCity ? (
        <ComparisonView records={records} homeCity={homeCity} />
      ) : (
        <Notice message={t('offer.compare.chooseHomeCity')} />
      )}
    </Screen>
  );
}
