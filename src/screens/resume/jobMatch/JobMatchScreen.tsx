import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../redux/hooks';
import { selectResume } from '../../../redux/resumes';
import { ResumeLayout } from '../components/ResumeLayout';
import { ResumeIdContext } from '../hooks/useResume';
import { MatchResult } from './MatchResult';
import { PostingForm } from './PostingForm';

export function JobMatchScreen({ route }: RootScreenProps<'JobMatch'>): ReactNode {
  const { t } = useTranslation();
  const { resumeId } = route.params;
  const hasPosting = useAppSelector(state => Boolean(selectResume(state, resumeId)?.jobPosting));
  const [isEditing, setIsEditing] = useState(!hasPosting);
  if (isEditing) {
    return (
      <ResumeIdContext value={resumeId}>
        <PostingForm onSubmit={() => setIsEditing(false)} />
      </ResumeIdContext>
    );
  }
  return (
    <ResumeLayout resumeId={resumeId} title={t('resume.match.title')}>
      <MatchResult onEditPosting={() => setIsEditing(true)} />
    </ResumeLayout>
  );
}
