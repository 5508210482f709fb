import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/layout/TabHeader';
import { TabScreen } from '../../components/layout/TabScreen';

export function OfferListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen header={<TabHeader title={t('offer.list.title')} />}>
      <EmptyState
        icon="scale-balance"
        tone="success"
        title={t('offer.list.emptyTitle')}
        text={t('offer.list.emptyText')}
      />
    </TabScreen>
  );
}
