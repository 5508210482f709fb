import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ATS_RULES } from '../../domain/resume/ats/checkResume';
import type { RootScreenProps } from '../../navigation/types';
import { getFindings, selectResume } from '../../redux/resumes';
import { ResumeLayout } from './components/ResumeLayout';
import { FindingGroup } from './editor/FindingGroup';
import { useFocusedSelector } from './hooks/useFocusedSelector';

export function ResumeCheckScreen({ route }: RootScreenProps<'ResumeCheck'>): ReactNode {
  const { t } = useTranslation();
  const { resumeId } = route.params;
  const resume = useFocusedSelector(state => selectResume(state, resumeId));
  const findings = resume ? getFindings(resume) : [];
  const brokenRules = ATS_RULES.filter(rule => findings.some(finding => finding.rule === rule));
  return (
    <ResumeLayout resumeId={resumeId} title={t('resume.check.title')}>
      {findings.length === 0 ? (
        <EmptyState
          icon="shield-check-outline"
          tone="success"
          title={t('resume.check.emptyTitle')}
          text={t('resume.check.emptyText')}
        />
      ) : (
        <View>
          <AppText role="heading" variant="title">
            {t('resume.check.findingCount', { count: findings.length })}
          </AppText>
          <AppText color="secondaryText">{t('resume.check.intro')}</AppText>
        </View>
      )}
      {brokenRules.map(rule => (
        <FindingGroup
          key={rule}
          rule={rule}
          findings={findings.filter(finding => finding.rule === rule)}
        />
      ))}
    </ResumeLayout>
  );
}
