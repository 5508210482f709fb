import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Resume, ResumeItem } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { formatDateRange } from '../../../domain/resume/dates';
import { MAX_JOB_COUNT } from '../../../domain/resume/import/review';
import { getStoredLength, isTooLargeToSync } from '../../../domain/resume/limits';
import { formatItemName } from '../../../domain/resume/sections';
import { joinTexts } from '../../../domain/text/joinTexts';

interface ItemChoiceCardProps {
  /** Includes the excluded items. */
  resume: Resume;
  items: ResumeItem[];
  excludedIds: string[];
  onChange: (excludedIds: string[]) => void;
}

export function ItemChoiceCard({
  resume,
  items,
  excludedIds,
  onChange,
}: ItemChoiceCardProps): ReactNode {
  const { t } = useTranslation();
  const isTooLarge = isTooLargeToSync(resume);
  const jobCount = resume.experience.length;
  const hint = joinTexts(
    [
      isTooLarge ? t('resume.review.size.hint') : '',
      jobCount > MAX_JOB_COUNT
        ? t('resume.review.jobs.hint', { total: jobCount, max: MAX_JOB_COUNT })
        : '',
      t('resume.review.items.hint'),
    ],
    ' ',
  );
  const describeItem = (item: ResumeItem): string =>
    joinTexts(
      [
        formatDateRange(item),
        isTooLarge ? t('resume.review.size.item', { count: getStoredLength(item) }) : '',
      ],
      ' · ',
    );
  const toggleItem = (id: string): void =>
    onChange(
      excludedIds.includes(id) ? excludedIds.filter(other => other !== id) : [...excludedIds, id],
    );
  return (
    <Card>
      <CardHeading title={t('resume.review.items.title')} subtitle={hint} />
      <View>
        {items.map(item => (
          <CheckboxRow
            key={item.id}
            label={formatItemName(item) || t('resume.review.items.unnamed')}
            subtitle={describeItem(item)}
            isChecked={!excludedIds.includes(item.id)}
            onToggle={() => toggleItem(item.id)}
          />
        ))}
      </View>
    </Card>
  );
}
