import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { RootScreenProps } from '../../navigation/types';
import { selectResume } from '../../redux/resumes';
import { DocumentPage } from './components/DocumentPage';
import { ExportFooter } from './components/ExportFooter';
import { PreviewCaption } from './components/PreviewCaption';
import { PreviewPane } from './components/PreviewPane';
import { ResumeMenu } from './components/ResumeMenu';
import { ResumeLayout } from './components/ResumeLayout';
import { useFocusedSelector } from './hooks/useFocusedSelector';
import { useResumeAccess } from './hooks/useResumeAccess';

export function ResumePreviewScreen({
  navigation,
  route,
}: RootScreenProps<'ResumePreview'>): ReactNode {
  const { t } = useTranslation();
  const { resumeId } = route.params;
  const resume = useFocusedSelector(state => selectResume(state, resumeId));
  const { isEditable, canChangeTemplate } = useResumeAccess(resumeId);
  const editAction = {
    label: t('common.edit'),
    onPress: () => navigation.popTo('ResumeEditor', { resumeId }),
  };
  const unlockAction = canChangeTemplate
    ? {
        label: t('resume.readOnly.changeTemplate'),
        onPress: () => navigation.navigate('TemplatePicker', { resumeId }),
      }
    : {
        label: t('resume.readOnly.upgrade'),
        onPress: () => navigation.navigate('Paywall', { reason: 'resumes' }),
      };
  return (
    <ResumeLayout
      resumeId={resumeId}
      title={t('resume.preview.title')}
      isViewer
      headerAction={<ResumeMenu resumeId={resumeId} onDelete={() => navigation.popTo('Tabs')} />}
      footer={<ExportFooter secondaryAction={isEditable ? editAction : undefined} />}
    >
      {resume && (
        <PreviewPane>
          {!isEditable && (
            <Notice
              tone="brand"
              icon="lock-outline"
              message={t(
                canChangeTemplate ? 'resume.readOnly.templateText' : 'resume.readOnly.notice',
              )}
              action={unlockAction}
            />
          )}
          <PreviewCaption resume={resume} />
          <DocumentPage resume={resume} />
        </PreviewPane>
      )}
    </ResumeLayout>
  );
}
