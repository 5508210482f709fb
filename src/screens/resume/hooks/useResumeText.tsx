import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Resume } from '../../../api/generated';
import { DiscardPrompt } from '../../../components/modal/DiscardPrompt';
import { removeUnstorableCharacters } from '../../../domain/resume/limits';
import { useAppDispatch } from '../../../redux/hooks';
import { editResume } from '../../../redux/resumes';
import { useResumeId, useResumeValue } from './useResume';

export interface TextBinding {
  read: (resume: Resume) => string | undefined;
  write: (draft: Resume, text: string) => void;
  maxLength: number;
}

interface ResumeText {
  value: string;
  onChangeText: (text: string) => void;
  /** Set while the input holds text that could not be saved. */
  error: string | undefined;
  /** Render it beside the input: it asks before the screen closes with unsaved text. */
  discardPrompt: ReactNode;
}

export function bindProperty<TKey extends string>(
  findOwner: (resume: Resume) => Record<TKey, string> | undefined,
  key: TKey,
  maxLength: number,
): TextBinding {
  return {
    read: resume => findOwner(resume)?.[key],
    write(draft, text) {
      const owner = findOwner(draft);
      if (owner) owner[key] = text;
    },
    maxLength,
  };
}

/** Saves each keystroke. Text that exceeds a storage limit stays in the input, with an error. */
export function useResumeText({ read, write, maxLength }: TextBinding): ResumeText {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const resumeId = useResumeId();
  const storedText = useResumeValue(read) ?? '';
  const [unsaved, setUnsaved] = useState<{ text: string; error: string } | null>(null);

  function saveText(typedText: string): void {
    const text = removeUnstorableCharacters(typedText);
    if (text.length > maxLength) {
      setUnsaved({
        text,
        error: t('resume.saveErrors.tooLong', { count: text.length - maxLength }),
      });
      return;
    }
    const result = dispatch(editResume(resumeId, draft => write(draft, text)));
    setUnsaved(result === 'saved' ? null : { text, error: t(`resume.saveErrors.${result}`) });
  }

  return {
    value: unsaved?.text ?? storedText,
    onChangeText: saveText,
    error: unsaved?.error,
    discardPrompt: unsaved && <DiscardPrompt isDirty />,
  };
}
