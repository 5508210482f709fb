import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { STORAGE_LIMITS } from '../../domain/resume/limits';
import { DEFAULT_HEADINGS } from '../../domain/resume/sections';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { WriteSummaryButton } from './ai/DraftButtons';
import { ResumeLayout } from './components/ResumeLayout';
import { BoundTextField } from './editor/BoundTextField';
import { ItemList } from './editor/ItemList';
import { SummaryField } from './editor/SummaryField';
import { bindProperty } from './hooks/useResumeText';

export function ResumeSectionScreen({ route }: RootScreenProps<'ResumeSection'>): ReactNode {
  const { t } = useTranslation();
  const { resumeId, kind, focusedField } = route.params;
  return (
    <ResumeLayout resumeId={resumeId} title={t(`resume.sections.${kind}.name`)}>
      <BoundTextField
        label="heading"
        placeholder={DEFAULT_HEADINGS[kind]}
        autoFocus={focusedField === 'heading'}
        binding={bindProperty(
          resume => resume.sections.find(section => section.kind === kind),
          'heading',
          STORAGE_LIMITS.lineLength,
        )}
      />
      {kind === 'summary' ? (
        <Card style={styles.summaryCard}>
          <View style={styles.summaryHeader}>
            <AppText variant="label">{t('resume.editor.summaryLabel')}</AppText>
            <WriteSummaryButton />
          </View>
          <SummaryField autoFocus={focusedField === 'content'} />
        </Card>
      ) : (
        <ItemList kind={kind} />
      )}
    </ResumeLayout>
  );
}

const styles = StyleSheet.create({
  summaryCard: { gap: 0, paddingVertical: spacing.sm },
  summaryHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
