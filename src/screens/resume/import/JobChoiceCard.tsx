import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ResumeItem } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { formatDateRange } from '../../../domain/resume/dates';
import { formatItemName, MAX_JOB_COUNT } from '../../../domain/resume/import/review';
import { joinTexts } from '../../../domain/resume/render/buildOutline';

interface JobChoiceCardProps {
  jobs: ResumeItem[];
  excludedIds: string[];
  onChange: (excludedIds: string[]) => void;
}

export function JobChoiceCard({ jobs, excludedIds, onChange }: JobChoiceCardProps): ReactNode {
  const { t } = useTranslation();
  const toggleJob = (id: string): void =>
    onChange(
      excludedIds.includes(id) ? excludedIds.filter(other => other !== id) : [...excludedIds, id],
    );
  return (
    <Card>
      <CardHeading
        title={t('resume.review.jobs.title')}
        subtitle={t('resume.review.jobs.hint', { total: jobs.length, max: MAX_JOB_COUNT })}
      />
      <View>
        {jobs.map(job => (
          <CheckboxRow
            key={job.id}
            label={joinTexts(
              [formatItemName(job) || t('resume.sections.experience.item'), formatDateRange(job)],
              '\n',
            )}
            isChecked={!excludedIds.includes(job.id)}
            onToggle={() => toggleJob(job.id)}
          />
        ))}
      </View>
    </Card>
  );
}
