import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResumeImportResult } from '../../../api/generated';
import { useServices } from '../../../context/ServicesContext';
import { createReview, type ImportReview } from '../../../domain/resume/import/review';
import type { RootScreenProps } from '../../../navigation/types';
import { useNewResume } from '../hooks/useNewResume';
import { ReviewStep } from './ReviewStep';
import { SourceStep } from './SourceStep';

export function ResumeImportScreen({ route }: RootScreenProps<'ResumeImport'>): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { name: defaultName, paperSize } = useNewResume();
  const [review, setReview] = useState<ImportReview | null>(null);

  function startReview(result: ResumeImportResult): void {
    const fullName = result.resume.basics?.name;
    const name = fullName ? t('resume.defaultName', { title: fullName }) : defaultName;
    setReview(
      createReview(result, { name, paperSize, templateId: route.params.templateId }, createId),
    );
  }

  return review ? <ReviewStep initialReview={review} /> : <SourceStep onImported={startReview} />;
}
