import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SUMMARY_LENGTH } from '../../../domain/resume/limits';
import { useResumeText } from '../hooks/useResumeText';
import { summaryBinding } from './bindings';
import { CountedInput } from './CountedInput';

export function SummaryField({ autoFocus = false }: { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { discardPrompt, ...text } = useResumeText(summaryBinding);
  return (
    <>
      <CountedInput
        {...text}
        aria-label={t('resume.sections.summary.name')}
        placeholder={t('resume.editor.summaryPlaceholder')}
        lengthLimit={MAX_SUMMARY_LENGTH}
        isCounterPinned
        autoFocus={autoFocus}
      />
      {discardPrompt}
    </>
  );
}
