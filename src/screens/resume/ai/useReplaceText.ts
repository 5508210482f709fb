import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../context/ServicesContext';
import { selectResume } from '../../../redux/resumes';
import { useEditResume, useResumeId } from '../hooks/useResume';
import type { TextBinding } from '../hooks/useResumeText';

/** Returns a function that replaces a field's text only while it equals `expectedText`, and otherwise says why not. */
export function useReplaceText(
  binding: TextBinding,
): (expectedText: string, newText: string) => boolean {
  const { t } = useTranslation();
  const { store } = useServices();
  const resumeId = useResumeId();
  const edit = useEditResume();
  return (expectedText, newText) => {
    const resume = selectResume(store.getState(), resumeId);
    if (resume && binding.read(resume) === expectedText)
      return edit(draft => binding.write(draft, newText));
    showToast(t('resume.ai.newerTextKept'));
    return false;
  };
}
