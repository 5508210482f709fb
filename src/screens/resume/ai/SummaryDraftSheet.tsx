import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { draftSummary } from '../../../api/aiApi';
import { useServices } from '../../../context/ServicesContext';
import { buildSummaryFacts } from '../../../domain/resume/ai/facts';
import { useAiDraft } from '../../../hooks/useAiDraft';
import { summaryBinding } from '../editor/bindings';
import { useResumeId, useResumeValue } from '../hooks/useResume';
import { DraftSheet } from './DraftSheet';

export function SummaryDraftSheet({ onDismissed }: { onDismissed: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resumeId = useResumeId();
  const { getCurrentTime } = useServices();
  const { state, requestDraft, resetDraft } = useAiDraft(draftSummary);
  const [resumeAtOpen] = useState(useResumeValue(resume => resume));
  const facts = buildSummaryFacts(resumeAtOpen, getCurrentTime());

  function sendRequest(): void {
    if (facts) void requestDraft(facts);
  }

  function openJobTitle(): void {
    const kind = 'experience';
    const itemId = resumeAtOpen.experience[0]?.id;
    if (itemId)
      navigation.navigate('ResumeItem', { resumeId, kind, itemId, focusedField: 'title' });
    else navigation.navigate('ResumeSection', { resumeId, kind });
  }

  const handleOpen = useEffectEvent(sendRequest);
  useEffect(() => handleOpen(), []);

  const missingFactsBlocker = {
    message: t('resume.ai.needsFacts'),
    action: { label: t('resume.ai.addJobTitle'), onPress: openJobTitle },
  };
  return (
    <DraftSheet
      title={t('resume.ai.summaryTitle')}
      binding={summaryBinding}
      original={resumeAtOpen.summary}
      state={state}
      blocker={facts ? undefined : missingFactsBlocker}
      onRetry={sendRequest}
      onAbort={resetDraft}
      onDismissed={onDismissed}
    />
  );
}
