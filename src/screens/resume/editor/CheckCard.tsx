import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useIsNarrowWindow } from '../../../components/layout/useIsNarrowWindow';
import { ListRow } from '../../../components/ListRow';
import { getFindings } from '../../../redux/resumes';
import { useResumeId, useResumeValue } from '../hooks/useResume';

export function CheckCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resumeId = useResumeId();
  const isNarrowWindow = useIsNarrowWindow();
  const count = useResumeValue(resume => getFindings(resume).length);
  const isExportBlocked = useResumeValue(resume =>
    getFindings(resume).some(({ rule }) => rule === 'longBullet'),
  );
  const firstRule = useResumeValue(resume => getFindings(resume)[0]?.rule);
  return (
    <Card isList>
      {firstRule ? (
        <ListRow
          icon="shield-alert-outline"
          tone={isExportBlocked ? 'error' : 'warning'}
          title={t('resume.check.summary', { count })}
          subtitle={t(`resume.check.rules.${isExportBlocked ? 'longBullet' : firstRule}.title`)}
          trailing={
            isNarrowWindow ? undefined : (
              <AppText variant="captionStrong" color="link">
                {t('resume.check.review')}
              </AppText>
            )
          }
          onPress={() => navigation.navigate('ResumeCheck', { resumeId })}
        />
      ) : (
        <ListRow
          icon="shield-check-outline"
          tone="success"
          title={t('resume.check.passed')}
          subtitle={t('resume.check.passedText')}
        />
      )}
    </Card>
  );
}
