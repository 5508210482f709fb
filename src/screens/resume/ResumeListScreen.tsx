import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/layout/TabHeader';
import { TabScreen } from '../../components/layout/TabScreen';

export function ResumeListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen header={<TabHeader title={t('resume.list.title')} />}>
      <EmptyState
        icon="file-document-edit-outline"
        tone="ai"
        title={t('resume.list.emptyTitle')}
        text={t('resume.list.emptyText')}
      />
    </TabScreen>
  );
}
