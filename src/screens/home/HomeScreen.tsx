import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { TabScreen } from '../../components/layout/TabScreen';
import { selectFeaturedEstimate } from '../../redux/estimates';
import { useAppSelector } from '../../redux/hooks';
import { AdBanner } from './components/AdBanner';
import { ExploreCard } from './components/ExploreCard';
import { HomeHeader } from './components/HomeHeader';
import { QuickActions } from './components/QuickActions';
import { ScoreCard } from './components/ScoreCard';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const featured = useAppSelector(selectFeaturedEstimate);
  return (
    <TabScreen header={<HomeHeader />} isOverlapping>
      {featured ? (
        <ScoreCard
          estimate={featured.data}
          onPress={() =>
            navigation.navigate('EstimateResult', {
              estimateId: featured.id,
              estimate: featured.data,
            })
          }
        />
      ) : (
        <EmptyState
          icon="speedometer"
          title={t('home.empty.title')}
          text={t('home.empty.text')}
          action={{
            label: t('home.empty.action'),
            onPress: () => navigation.navigate('EstimateForm'),
          }}
        />
      )}
      <QuickActions />
      <ExploreCard estimateRecord={featured} />
      <AdBanner />
    </TabScreen>
  );
}
