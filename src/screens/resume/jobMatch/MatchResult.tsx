import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { EmptyState } from '../../../components/EmptyState';
import { matchJob } from '../../../domain/jobMatch/matchJob';
import { buildMatchContent } from '../../../domain/resume/skills';
import { useDataset } from '../../../hooks/useDataset';
import { spacing } from '../../../theme';
import { useResumeValue } from '../hooks/useResume';
import { MatchScoreCard } from './MatchScoreCard';
import { MissingSkillsCard } from './MissingSkillsCard';

export function MatchResult({ onEditPosting }: { onEditPosting: () => void }): ReactNode {
  const { t } = useTranslation();
  const dataset = useDataset();
  const resume = useResumeValue(value => value);
  const { match } = useMemo(
    () => matchJob(dataset, resume.jobPosting ?? '', buildMatchContent(resume)),
    [dataset, resume],
  );
  const { score = null, matchedRequirements = [], missingRequirements = [] } = match ?? {};
  const editButton = (
    <Button
      variant="secondary"
      icon="pencil-outline"
      label={t('resume.match.edit')}
      onPress={onEditPosting}
    />
  );
  return (
    <>
      {score === null ? (
        <EmptyState
          icon="text-search"
          tone="neutral"
          title={t('resume.match.noScoreTitle')}
          text={t('resume.match.noScoreText')}
        >
          {editButton}
        </EmptyState>
      ) : (
        <MatchScoreCard
          score={score}
          matchedCount={matchedRequirements.length}
          totalCount={matchedRequirements.length + missingRequirements.length}
        />
      )}
      {missingRequirements.length > 0 && <MissingSkillsCard requirements={missingRequirements} />}
      {matchedRequirements.length > 0 && (
        <Card>
          <CardHeading title={t('resume.match.matched')} subtitle={t('resume.match.matchedHint')} />
          <View style={styles.badges}>
            {matchedRequirements.map(({ names }) => (
              <Badge
                key={names.join()}
                label={names.join(` ${t('resume.match.or')} `)}
                tone="success"
                icon="check"
              />
            ))}
          </View>
        </Card>
      )}
      <Card>
        <CardHeading title={t('resume.match.posting')} subtitle={t('resume.match.postingHint')} />
        <AppText color="secondaryText" numberOfLines={4}>
          {resume.jobPosting}
        </AppText>
        {score !== null && editButton}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
