import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { draftSummary } from '../../../api/aiApi';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../context/ServicesContext';
import { buildSummaryFacts } from '../../../domain/resume/ai/facts';
import { useAiDraft } from '../../../hooks/useAiDraft';
import { summaryBinding } from '../editor/bindings';
import { useResumeValue } from '../hooks/useResume';
import { DraftSheet } from './DraftSheet';

export function SummaryDraftSheet({ onDismissed }: { onDismissed: () => void }): ReactNode {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const { state, requestDraft, resetDraft } = useAiDraft(draftSummary);
  const [resumeAtOpen] = useState(useResumeValue(resume => resume));
  const facts = buildSummaryFacts(resumeAtOpen, getCurrentTime());

  function sendRequest(): void {
    if (facts) void requestDraft(facts);
  }

  const handleOpen = useEffectEvent(sendRequest);
  useEffect(() => handleOpen(), []);

  return (
    <DraftSheet
      title={t('resume.ai.summaryTitle')}
      binding={summaryBinding}
      original={resumeAtOpen.summary}
      state={state}
      onRetry={sendRequest}
      onAbort={resetDraft}
      onDismissed={onDismissed}
    >
      {!facts && <Notice tone="warning" message={t('resume.ai.needsFacts')} />}
    </DraftSheet>
  );
}
