import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectResume } from '../../redux/resumes';
import { DocumentPage } from './components/DocumentPage';
import { PreviewPane } from './components/PreviewPane';
import { TemplateButton } from './components/TemplateButton';
import { useSampleResume } from './hooks/useSampleResume';

export function TemplatePreviewScreen({ route }: RootScreenProps<'TemplatePreview'>): ReactNode {
  const { t } = useTranslation();
  const { templateId, resumeId } = route.params;
  const resume = useAppSelector(state => selectResume(state, resumeId ?? ''));
  const sample = useSampleResume();
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t(`resume.templates.${templateId}.name`)} />}
      footer={<TemplateButton templateId={templateId} resumeId={resumeId} popCount={2} />}
    >
      <PreviewPane>
        <AppText color="secondaryText" align="center">
          {t(`resume.templates.${templateId}.description`)}
        </AppText>
        <DocumentPage resume={resume ?? sample} templateId={templateId} />
      </PreviewPane>
    </Screen>
  );
}
