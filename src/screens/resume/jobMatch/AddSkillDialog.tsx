import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../context/ServicesContext';
import { addSkills, removeSkill } from '../../../domain/resume/skills';
import { useEditResume } from '../hooks/useResume';

interface AddSkillDialogProps {
  name: string;
  onDismissed: () => void;
}

/** Adds a skill only after the user confirms having it. */
export function AddSkillDialog({ name, onDismissed }: AddSkillDialogProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const edit = useEditResume();
  const [answer, setAnswer] = useState<'yes' | 'no' | null>(null);

  function applyAnswer(): void {
    if (answer === 'yes' && edit(draft => addSkills(draft, [name], createId))) {
      showToast(t('resume.match.added', { name }), {
        label: t('common.undo'),
        onPress: () => void edit(draft => removeSkill(draft, name)),
      });
    }
    onDismissed();
  }

  return (
    <ConfirmDialog
      isVisible={answer === null}
      icon="check-decagram-outline"
      title={t('resume.match.confirm.title', { name })}
      message={t('resume.match.confirm.message')}
      confirmLabel={t('resume.match.confirm.yes')}
      cancelLabel={t('resume.match.confirm.no')}
      onConfirm={() => setAnswer('yes')}
      onClose={() => setAnswer(previous => previous ?? 'no')}
      onHidden={applyAnswer}
    />
  );
}
