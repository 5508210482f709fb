import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow, buttonRowStyles } from '../../../components/ButtonRow';
import { Notice, type LabelledAction } from '../../../components/Notice';
import { useServices } from '../../../context/ServicesContext';
import { buildFileName } from '../../../domain/resume/fileName';
import { listLongBullets, type LongBullet } from '../../../domain/resume/longBullets';
import { renderDocument } from '../../../domain/resume/render/renderDocument';
import { selectResume } from '../../../redux/resumes';
import { useResumeId } from '../hooks/useResume';
import { useResumeAccess } from '../hooks/useResumeAccess';
import { LongBulletsSheet } from './LongBulletsSheet';

export function ExportFooter({ secondaryAction }: { secondaryAction?: LabelledAction }): ReactNode {
  const { t } = useTranslation();
  const { store, pdfExporter, fileSharer } = useServices();
  const resumeId = useResumeId();
  const { isEditable } = useResumeAccess(resumeId);
  const [blockingBullets, setBlockingBullets] = useState<LongBullet[]>([]);
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');

  async function exportPdf(): Promise<void> {
    const resume = selectResume(store.getState(), resumeId);
    if (!resume) return;
    Keyboard.dismiss();
    // The owner of a read-only resume cannot shorten a bullet, so it exports as it is.
    const longBullets = isEditable ? listLongBullets(resume) : [];
    setBlockingBullets(longBullets);
    if (longBullets.length > 0) return;
    setStatus('exporting');
    try {
      const { base64 } = await pdfExporter.createPdf(renderDocument(resume));
      const name = buildFileName(resume.name, 'pdf');
      setStatus('idle');
      await fileSharer.shareFile({
        name,
        mimeType: 'application/pdf',
        content: base64,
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
      {blockingBullets.length > 0 && (
        <LongBulletsSheet bullets={blockingBullets} onDismissed={() => setBlockingBullets([])} />
      )}
    </>
  );
}
