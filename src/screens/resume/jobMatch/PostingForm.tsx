import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PageIntro } from '../../../components/layout/PageIntro';
import { showToast } from '../../../components/ToastHost';
import { MAX_POSTING_LENGTH } from '../../../domain/jobMatch/matchJob';
import { isBlank } from '../../../domain/resume/sections';
import { PasteField } from '../components/PasteField';
import { ResumeLayout } from '../components/ResumeLayout';
import { useResumeId } from '../hooks/useResume';
import { useResumeText, type TextBinding } from '../hooks/useResumeText';

const postingBinding: TextBinding = {
  read: resume => resume.jobPosting ?? '',
  write(draft, text) {
    draft.jobPosting = text || null;
  },
  maxLength: MAX_POSTING_LENGTH,
};

export function PostingForm({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { t } = useTranslation();
  const resumeId = useResumeId();
  const { discardPrompt, ...text } = useResumeText(postingBinding);

  function clearPosting(): void {
    text.onChangeText('');
    showToast(t('resume.match.cleared'), {
      label: t('common.undo'),
      onPress: () => text.onChangeText(text.value),
    });
  }

  return (
    <ResumeLayout
      resumeId={resumeId}
      title={t('resume.match.title')}
      footer={
        <Button
          label={t('resume.match.submit')}
          isDisabled={isBlank(text.value) || text.error !== undefined}
          onPress={onSubmit}
        />
      }
    >
      <PageIntro title={t('resume.match.introTitle')} text={t('resume.match.introText')} />
      <PasteField
        {...text}
        label={t('resume.match.posting')}
        placeholder={t('resume.match.placeholder')}
        hint={t('resume.match.postingHint')}
      />
      {text.value !== '' && (
        <Button
          variant="link"
          icon="close"
          label={t('resume.match.clear')}
          onPress={clearPosting}
        />
      )}
      {discardPrompt}
    </ResumeLayout>
  );
}
