import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Resume } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../context/ServicesContext';
import { canUseTemplate } from '../../../domain/entitlement/resumeAccess';
import { MAX_JOB_COUNT } from '../../../domain/resume/import/review';
import { getExcessLength } from '../../../domain/resume/limits';
import { joinTexts } from '../../../domain/text/joinTexts';
import { usePermissions } from '../../../hooks/usePermissions';
import type { RootNavigation } from '../../../navigation/types';
import { useAppDispatch } from '../../../redux/hooks';
import { addResume } from '../../../redux/resumes';
import { useSaveFeedback } from '../hooks/useSaveFeedback';

interface SaveImportFooterProps {
  resume: Resume;
  pendingTextCount: number;
  excludedItemCount: number;
}

/** Asks before leaving anything out. A refused save keeps the review open, beneath the Paywall. */
export function SaveImportFooter({
  resume,
  pendingTextCount,
  excludedItemCount,
}: SaveImportFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const reportResult = useSaveFeedback();
  const isTemplateLocked = !canUseTemplate(resume.templateId, usePermissions());
  const [prompt, setPrompt] = useState<'closed' | 'open' | 'confirmed'>('closed');
  const excessJobCount = resume.experience.length - MAX_JOB_COUNT;
  const excessLength = getExcessLength(resume);
  const omissionText = joinTexts(
    [
      pendingTextCount > 0 ? t('resume.review.omit.texts', { count: pendingTextCount }) : '',
      excludedItemCount > 0 ? t('resume.review.omit.items', { count: excludedItemCount }) : '',
    ],
    '\n',
  );

  function saveResume(): void {
    // A second tap can arrive while the screen slides away.
    if (!navigation.isFocused()) return;
    const resumeId = createId();
    const templateId = isTemplateLocked ? 'classic' : resume.templateId;
    if (!reportResult(dispatch(addResume(resumeId, { ...resume, templateId })))) return;
    navigation.popTo('Tabs', { screen: 'Resumes' });
    navigation.navigate('ResumeEditor', { resumeId });
  }

  return (
    <>
      {isTemplateLocked && (
        <Notice
          message={t('resume.review.templateLocked', {
            template: t(`resume.templates.${resume.templateId}.name`),
          })}
        />
      )}
      {excessJobCount > 0 && (
        <Notice tone="error" message={t('resume.review.jobs.excess', { count: excessJobCount })} />
      )}
      {excessLength > 0 && (
        <Notice tone="error" message={t('resume.review.size.excess', { count: excessLength })} />
      )}
      <Button
        label={t('resume.review.save')}
        isDisabled={excessJobCount > 0 || excessLength > 0}
        onPress={() => (omissionText ? setPrompt('open') : saveResume())}
      />
      <ConfirmDialog
        isVisible={prompt === 'open'}
        icon="playlist-remove"
        title={t('resume.review.omit.title')}
        message={omissionText}
        confirmLabel={t('resume.review.omit.confirm')}
        cancelLabel={t('resume.review.omit.cancel')}
        onConfirm={() => setPrompt('confirmed')}
        onClose={() => setPrompt('closed')}
        onHidden={() => {
          if (prompt === 'confirmed') saveResume();
        }}
      />
    </>
  );
}
