import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderPill } from '../../components/layout/HeaderPill';
import { TabHeader } from '../../components/layout/TabHeader';
import { TabListScreen } from '../../components/layout/TabScreen';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { usePermissions } from '../../hooks/usePermissions';
import { selectResumes } from '../../redux/resumes';
import { ResumeRow } from './components/ResumeRow';
import { useFocusedSelector } from './hooks/useFocusedSelector';
import { useStartResume } from './hooks/useStartResume';

export function ResumeListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startResume = useStartResume();
  const resumes = useFocusedSelector(selectResumes);
  const { maxResumeCount, tier } = usePermissions();
  const deleteResume = useDeleteWithUndo('resume', t('resume.list.deleted'));
  const count = resumes.length;
  const newResumeAction = {
    label: t('resume.list.new'),
    onPress: startResume,
  };
  const countText =
    tier === 'free' && count <= maxResumeCount
      ? t('resume.list.freeCount', { count: maxResumeCount })
      : t('resume.list.count', { count });
  return (
    <TabListScreen
      header={
        <TabHeader
          title={t('resume.list.title')}
          subtitle={count > 0 ? countText : t('resume.list.subtitle')}
          action={count > 0 && <HeaderPill icon="plus" {...newResumeAction} />}
        />
      }
      data={resumes}
      renderItem={({ item }) => (
        <SwipeToDelete
          key={item.id}
          itemName={item.data.name}
          onDelete={() => deleteResume(item.id)}
        >
          <ResumeRow record={item} />
        </SwipeToDelete>
      )}
      emptyState={
        <EmptyState
          icon="file-document-edit-outline"
          tone="ai"
          title={t('resume.list.emptyTitle')}
          text={t('resume.list.emptyText')}
          action={newResumeAction}
        >
          <Button
            variant="link"
            label={t('resume.list.import')}
            onPress={() => navigation.navigate('ResumeImport', { templateId: 'classic' })}
          />
        </EmptyState>
      }
    />
  );
}
