import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useResumeId, useResumeValue } from '../hooks/useResume';

/** Shows no score, which would have to be computed on each keystroke in the editor. */
export function JobMatchCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resumeId = useResumeId();
  const hasPosting = useResumeValue(resume => resume.jobPosting !== null);
  return (
    <Card isList>
      <ListRow
        icon="target"
        title={t('resume.match.title')}
        subtitle={t(hasPosting ? 'resume.match.savedSubtitle' : 'resume.match.subtitle')}
        onPress={() => navigation.navigate('JobMatch', { resumeId })}
      />
    </Card>
  );
}
