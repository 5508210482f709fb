import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { SwipeTouchable } from '../../../components/Touchable';
import { formatDate } from '../../../domain/dates';
import type { AppRecord } from '../../../redux/records/recordTypes';
import { getFindings } from '../../../redux/resumes';
import { spacing } from '../../../theme';
import { useResumeAccess } from '../hooks/useResumeAccess';
import { DocumentPage } from './DocumentPage';
import { ResumeMenu } from './ResumeMenu';

function CheckBadge({ findingCount }: { findingCount: number }): ReactNode {
  const { t } = useTranslation();
  return findingCount === 0 ? (
    <Badge tone="success" icon="shield-check-outline" label={t('resume.list.ready')} />
  ) : (
    <Badge
      tone="warning"
      icon="shield-alert-outline"
      label={t('resume.list.findingCount', { count: findingCount })}
    />
  );
}

export function ResumeRow({ record }: { record: AppRecord<'resume'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: resumeId, data: resume, updatedAt } = record;
  const { isEditable } = useResumeAccess(resumeId);
  const unbreakableDate = formatDate(updatedAt).replace(/ /g, '\u00a0');
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <SwipeTouchable
          onPress={() =>
            navigation.navigate(isEditable ? 'ResumeEditor' : 'ResumePreview', { resumeId })
          }
          style={styles.content}
        >
          <View style={styles.thumbnail}>
            <DocumentPage resume={resume} isThumbnail />
          </View>
          <View style={styles.text}>
            <AppText variant="label">{resume.name}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t(`resume.templates.${resume.templateId}.name`)} · {unbreakableDate}
            </AppText>
            <View style={styles.badge}>
              {isEditable ? (
                <CheckBadge findingCount={getFindings(resume).length} />
              ) : (
                <Badge tone="neutral" icon="lock-outline" label={t('resume.readOnly.badge')} />
              )}
            </View>
          </View>
        </SwipeTouchable>
      </View>
      <ResumeMenu resumeId={resumeId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.gap,
    paddingRight: spacing.xs,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  thumbnail: { width: 84 },
  text: { flex: 1 },
  badge: { alignItems: 'flex-start', marginTop: spacing.sm },
});
