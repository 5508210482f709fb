import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow, buttonRowStyles } from '../../../components/ButtonRow';
import { Notice, type LabelledAction } from '../../../components/Notice';
import { useServices } from '../../../context/ServicesContext';
import { buildFileName } from '../../../domain/resume/fileName';
import { renderDocument } from '../../../domain/resume/render/renderDocument';
import { selectResume } from '../../../redux/resumes';
import { useResumeId } from '../hooks/useResume';

export function ExportFooter({ secondaryAction }: { secondaryAction?: LabelledAction }): ReactNode {
  const { t } = useTranslation();
  const { store, pdfExporter, fileSharer } = useServices();
  const resumeId = useResumeId();
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');

  async function exportPdf(): Promise<void> {
    const resume = selectResume(store.getState(), resumeId);
    if (!resume) return;
    setStatus('exporting');
    try {
      const content = await pdfExporter.createPdf(renderDocument(resume));
      const name = buildFileName(resume.name, 'pdf');
      setStatus('idle');
      await fileSharer.shareFile({
        name,
        mimeType: 'application/pdf',
        content,
        encoding: 'base64',
      });
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      {status === 'failed' && (
        <Notice
          tone="error"
          message={t('resume.export.pdfFailed')}
          action={{ label: t('common.retry'), onPress: () => void exportPdf() }}
        />
      )}
      <ButtonRow>
        {secondaryAction && (
          <Button {...secondaryAction} variant="secondary" style={buttonRowStyles.button} />
        )}
        <Button
          icon="export-variant"
          label={t(status === 'exporting' ? 'resume.export.progress' : 'resume.export.pdf')}
          isLoading={status === 'exporting'}
          onPress={() => void exportPdf()}
          style={buttonRowStyles.button}
        />
      </ButtonRow>
    </>
  );
}
