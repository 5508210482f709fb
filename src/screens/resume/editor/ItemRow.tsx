import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { formatDateRange } from '../../../domain/resume/dates';
import { findItem, type ItemAddress } from '../../../domain/resume/edits';
import { joinTexts } from '../../../domain/text/joinTexts';
import { useResumeId, useResumeValue } from '../hooks/useResume';

/** Names an item and opens its form. */
export function ItemRow({ address }: { address: ItemAddress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resumeId = useResumeId();
  const [title = '', subtitle = ''] = useResumeValue(resume => {
    const item = findItem(resume, address);
    if (!item) return [];
    // "Present" alone, as in a new resume's job, would hide the prompt to add details.
    const dates = item.start === null && item.isCurrent ? '' : formatDateRange(item);
    const name = joinTexts([item.title, item.fieldOfStudy], ', ');
    return name
      ? [name, joinTexts([item.organization, dates], '\n')]
      : [item.organization.trim(), dates];
  });
  return (
    <ListRow
      title={title || t('resume.item.untitled')}
      subtitle={subtitle || t('resume.item.addDetails')}
      onPress={() => navigation.navigate('ResumeItem', { resumeId, ...address })}
    />
  );
}
