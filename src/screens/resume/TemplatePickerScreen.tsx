import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow, buttonRowStyles } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { TEMPLATE_IDS } from '../../domain/resume/templates';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectResume } from '../../redux/resumes';
import { spacing } from '../../theme';
import { TemplateButton } from './components/TemplateButton';
import { TemplateCard } from './components/TemplateCard';
import { useSampleResume } from './hooks/useSampleResume';

export function TemplatePickerScreen({
  navigation,
  route,
}: RootScreenProps<'TemplatePicker'>): ReactNode {
  const { t } = useTranslation();
  const resumeId = route.params?.resumeId;
  const currentId = useAppSelector(state => selectResume(state, resumeId ?? '')?.templateId);
  const [templateId, setTemplateId] = useState(currentId ?? 'classic');
  const sample = useSampleResume();
  return (
    <Screen
      header={<ScreenHeader title={t('resume.picker.title')} leading="close" />}
      footer={
        <>
          <AppText variant="caption" color="secondaryText" align="center">
            {t(`resume.templates.${templateId}.description`)}
          </AppText>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('resume.preview.title')}
              onPress={() => navigation.navigate('TemplatePreview', { templateId, resumeId })}
              style={buttonRowStyles.button}
            />
            <TemplateButton templateId={templateId} resumeId={resumeId} popCount={1} />
          </ButtonRow>
        </>
      }
    >
      {resumeId === undefined && (
        <Card isList>
          <ListRow
            icon="file-import-outline"
            tone="ai"
            title={t('resume.import.entryTitle')}
            subtitle={t('resume.import.entrySubtitle')}
            onPress={() => navigation.navigate('ResumeImport', { templateId })}
          />
        </Card>
      )}
      <View role="radiogroup" aria-label={t('resume.picker.title')} style={styles.grid}>
        {TEMPLATE_IDS.map(id => (
          <TemplateCard
            key={id}
            templateId={id}
            sample={sample}
            isSelected={id === templateId}
            onPress={() => setTemplateId(id)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.gap,
  },
});
