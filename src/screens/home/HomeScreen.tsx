import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { TabScreen } from '../../components/layout/TabScreen';
import { selectEstimates } from '../../redux/estimates';
import { useAppSelector } from '../../redux/hooks';
import { AdBanner } from './components/AdBanner';
import { ExploreCard } from './components/ExploreCard';
import { HomeHeader } from './components/HomeHeader';
import { QuickActions } from './components/QuickActions';
import { ScoreCard } from './components/ScoreCard';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = useAppSelector(state => selectEstimates(state)[0]);
  return (
    <TabScreen header={<HomeHeader />} isOverlapping>
      {latest ? (
        <ScoreCard
          estimate={latest.data}
          onPress={() =>
            navigation.navigate('EstimateResult', { estimateId: latest.id, estimate: latest.data })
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
      <ExploreCard estimateRecord={latest} />
      <AdBanner />
    </TabScreen>
  );
}
