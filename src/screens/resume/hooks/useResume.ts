import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { Resume } from '../../../api/generated';
import { showToast } from '../../../components/ToastHost';
import { createBlankResume } from '../../../domain/resume/createResume';
import type { ResumeEdit } from '../../../domain/resume/edits';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { editResume, selectResume } from '../../../redux/resumes';

/** Read by a field between the deletion of its resume and its own unmount. */
const BLANK_RESUME = createBlankResume();

export const ResumeIdContext = createContext<string | null>(null);

export function useResumeId(): string {
  const resumeId = useContext(ResumeIdContext);
  if (resumeId === null) throw new Error('useResumeId requires a ResumeIdContext provider');
  return resumeId;
}

/** Re-renders only when the selected value changes by shallow comparison, so select the least. */
export function useResumeValue<TValue>(select: (resume: Resume) => TValue): TValue {
  const resumeId = useResumeId();
  return useAppSelector(
    state => select(selectResume(state, resumeId) ?? BLANK_RESUME),
    shallowEqual,
  );
}

/** Returns a function that saves an edit, or shows the cause of its refusal and returns false. */
export function useEditResume(): (edit: ResumeEdit) => boolean {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const resumeId = useResumeId();
  return edit => {
    const result = dispatch(editResume(resumeId, edit));
    if (result !== 'saved') showToast(t(`resume.saveErrors.${result}`));
    return result === 'saved';
  };
}
