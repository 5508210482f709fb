import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderPill } from '../../../components/layout/HeaderPill';
import { TabHeader } from '../../../components/layout/TabHeader';
import { SyncNotice } from '../../../components/SyncNotice';
import { useServices } from '../../../context/ServicesContext';
import { findCity } from '../../../domain/city/cities';
import { FREE_LIMITS } from '../../../domain/entitlement/permissions';
import { useDataset } from '../../../hooks/useDataset';
import { useIsFirstRender } from '../../../hooks/useIsFirstRender';
import { usePermissions } from '../../../hooks/usePermissions';
import { useAppSelector } from '../../../redux/hooks';
import { selectProfile } from '../../../redux/profile';

function getPartOfDay(date: Date): 'morning' | 'afternoon' | 'evening' {
  if (date.getHours() < 12) return 'morning';
  return date.getHours() < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCurrentTime } = useServices();
  const dataset = useDataset();
  const profile = useAppSelector(selectProfile);
  const { remainingEstimateCount } = usePermissions();
  const isFirstRender = useIsFirstRender();
  const city = profile && !isFirstRender ? findCity(dataset, profile.cityId) : undefined;
  return (
    <TabHeader
      overlap={64}
      title={t(`home.greeting.${getPartOfDay(getCurrentTime())}`)}
      subtitle={[profile?.title, city?.name].filter(Boolean).join(' · ')}
      action={
        remainingEstimateCount === null ? (
          <HeaderPill
            icon="crown"
            label={t('common.pro')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
          />
        ) : (
          <HeaderPill
            label={t('home.quota', {
              count: remainingEstimateCount,
              max: FREE_LIMITS.estimatesPerMonth,
            })}
            onPress={() =>
              navigation.navigate('Paywall', {
                reason: remainingEstimateCount === 0 ? 'estimates' : 'upgrade',
              })
            }
          />
        )
      }
    >
      <SyncNotice />
    </TabHeader>
  );
}
