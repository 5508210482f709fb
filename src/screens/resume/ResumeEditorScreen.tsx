import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectResume } from '../../redux/resumes';
import { ExportFooter } from './components/ExportFooter';
import { ResumeMenu } from './components/ResumeMenu';
import { ResumeLayout } from './components/ResumeLayout';
import { CheckCard } from './editor/CheckCard';
import { LayoutCard } from './editor/LayoutCard';
import { SectionCard } from './editor/SectionCard';
import { useResumeValue } from './hooks/useResume';
import { JobMatchCard } from './jobMatch/JobMatchCard';

function SectionCards(): ReactNode {
  const kinds = useResumeValue(resume => resume.sections.map(section => section.kind));
  return kinds.map(kind => <SectionCard key={kind} kind={kind} />);
}

export function ResumeEditorScreen({
  navigation,
  route,
}: RootScreenProps<'ResumeEditor'>): ReactNode {
  const { t } = useTranslation();
  const { resumeId } = route.params;
  const name = useAppSelector(state => selectResume(state, resumeId)?.name);
  const previewAction = {
    label: t('resume.preview.title'),
    onPress: () => navigation.navigate('ResumePreview', { resumeId }),
  };
  return (
    <ResumeLayout
      resumeId={resumeId}
      title={name ?? t('resume.deleted.screenTitle')}
      headerAction={<ResumeMenu resumeId={resumeId} onDelete={() => navigation.popTo('Tabs')} />}
      footer={<ExportFooter secondaryAction={previewAction} />}
    >
      <CheckCard />
      <JobMatchCard />
      <Card isList>
        <ListRow
          icon="account-outline"
          title={t('resume.contact.title')}
          subtitle={t('resume.contact.subtitle')}
          onPress={() => navigation.navigate('ResumeContact', { resumeId })}
        />
      </Card>
      <SectionCards />
      <LayoutCard />
    </ResumeLayout>
  );
}
