import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ResumeItem } from '../../../api/generated';
import { showToast } from '../../../components/ToastHost';
import { getMaxItemCount } from '../../../domain/resume/limits';
import { createItem, type ItemSectionKind } from '../../../domain/resume/sections';
import { SECTION_FORMS } from '../editor/sectionForms';
import { useListEdits, type ListEdits } from './useListEdits';
import { useResumeId } from './useResume';

/** `addItem` opens the new item's form, or says that the section is full. */
export function useSectionItems(
  kind: ItemSectionKind,
): ListEdits<ResumeItem> & { addItem: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resumeId = useResumeId();
  const list = useListEdits(resume => resume[kind]);
  const { fields, isInline } = SECTION_FORMS[kind];

  function addItem(): void {
    const maxCount = getMaxItemCount(kind);
    if (list.ids.length >= maxCount) {
      showToast(t('resume.item.limit', { count: maxCount }));
      return;
    }
    const itemId = list.append(createItem);
    if (itemId && !isInline)
      navigation.navigate('ResumeItem', { resumeId, kind, itemId, focusedField: fields[0]?.[0] });
  }

  return { ...list, addItem };
}
