import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { STORAGE_LIMITS } from '../../domain/resume/limits';
import { DEFAULT_HEADINGS } from '../../domain/resume/sections';
import type { RootScreenProps } from '../../navigation/types';
import { ResumeLayout } from './components/ResumeLayout';
import { BoundTextField } from './editor/BoundTextField';
import { ItemList } from './editor/ItemList';
import { SummaryField } from './editor/SummaryField';
import { bindProperty } from './hooks/useResumeText';

export function ResumeSectionScreen({ route }: RootScreenProps<'ResumeSection'>): ReactNode {
  const { t } = useTranslation();
  const { resumeId, kind, focusedField } = route.params;
  return (
    <ResumeLayout resumeId={resumeId} title={t(`resume.sections.${kind}.name`)}>
      <BoundTextField
        label="heading"
        placeholder={DEFAULT_HEADINGS[kind]}
        autoFocus={focusedField === 'heading'}
        binding={bindProperty(
          resume => resume.sections.find(section => section.kind === kind),
          'heading',
          STORAGE_LIMITS.lineLength,
        )}
      />
      {kind === 'summary' ? (
        <Card>
          <SummaryField autoFocus={focusedField === 'content'} />
        </Card>
      ) : (
        <ItemList kind={kind} />
      )}
    </ResumeLayout>
  );
}
