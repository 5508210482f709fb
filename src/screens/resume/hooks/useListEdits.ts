import { useTranslation } from 'react-i18next';
import type { Resume } from '../../../api/generated';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../context/ServicesContext';
import { moveElement } from '../../../domain/resume/edits';
import { selectResume } from '../../../redux/resumes';
import { useEditResume, useResumeId, useResumeValue } from './useResume';

export interface ListEdits<TElement> {
  ids: string[];
  /** Returns the id of the new element, or null when the edit was refused. */
  append: (createElement: (id: string) => TElement) => string | null;
  move: (id: string, offset: number) => void;
  /** Shows `message` with an Undo action. */
  remove: (id: string, message: string) => void;
}

/** Edits one list of the current resume: its links, a section's items or an item's bullets. */
export function useListEdits<TElement extends { id: string }>(
  findList: (resume: Resume) => TElement[] | undefined,
): ListEdits<TElement> {
  const { t } = useTranslation();
  const { store, createId } = useServices();
  const resumeId = useResumeId();
  const edit = useEditResume();
  const ids = useResumeValue(resume => findList(resume)?.map(element => element.id) ?? []);
  const editList = (mutate: (list: TElement[]) => unknown): boolean =>
    edit(draft => void mutate(findList(draft) ?? []));

  return {
    ids,
    append(createElement) {
      const element = createElement(createId());
      return editList(list => list.push(element)) ? element.id : null;
    },
    move(id, offset) {
      const index = ids.indexOf(id);
      editList(list => moveElement(list, index, index + offset));
    },
    remove(id, message) {
      const index = ids.indexOf(id);
      const resume = selectResume(store.getState(), resumeId);
      const element = resume && findList(resume)?.[index];
      if (!element || !editList(list => list.splice(index, 1))) return;
      const restoreElement = (): void => void editList(list => list.splice(index, 0, element));
      showToast(message, { label: t('common.undo'), onPress: restoreElement });
    },
  };
}
