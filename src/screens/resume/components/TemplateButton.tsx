import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResumeTemplateId } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { buttonRowStyles } from '../../../components/ButtonRow';
import { useServices } from '../../../context/ServicesContext';
import { canUseTemplate } from '../../../domain/entitlement/resumeAccess';
import { usePermissions } from '../../../hooks/usePermissions';
import type { RootNavigation } from '../../../navigation/types';
import { useAppDispatch } from '../../../redux/hooks';
import { addResume, changeTemplate } from '../../../redux/resumes';
import { useNewResume } from '../hooks/useNewResume';
import { useSaveFeedback } from '../hooks/useSaveFeedback';

interface TemplateButtonProps {
  templateId: ResumeTemplateId;
  /** Without it, the button creates a resume and opens its editor. */
  resumeId: string | undefined;
  /** The number of screens to close after the template is applied. */
  popCount: number;
}

export function TemplateButton({ templateId, resumeId, popCount }: TemplateButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const newResume = useNewResume();
  const reportResult = useSaveFeedback();
  const isLocked = !canUseTemplate(templateId, usePermissions());

  function applyTemplate(): void {
    // A second tap can arrive while the screen slides away.
    if (!navigation.isFocused()) return;
    const id = resumeId ?? createId();
    const action = resumeId
      ? changeTemplate(id, templateId)
      : addResume(id, { ...newResume, templateId });
    if (!reportResult(dispatch(action))) return;
    navigation.pop(popCount);
    if (!resumeId) navigation.navigate('ResumeEditor', { resumeId: id });
  }

  return (
    <Button
      icon={isLocked ? 'lock-outline' : undefined}
      label={t(isLocked ? 'resume.picker.unlock' : 'resume.picker.use', {
        template: t(`resume.templates.${templateId}.name`),
      })}
      onPress={applyTemplate}
      style={buttonRowStyles.button}
    />
  );
}
