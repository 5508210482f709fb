import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { vResume } from '../../../api/generated/valibot.gen';
import { Card, Divider } from '../../../components/Card';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { ListRow } from '../../../components/ListRow';
import { useEditResume, useResumeId, useResumeValue } from '../hooks/useResume';

export function LayoutCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resumeId = useResumeId();
  const edit = useEditResume();
  const templateId = useResumeValue(resume => resume.templateId);
  const paperSize = useResumeValue(resume => resume.paperSize);
  return (
    <Card isList>
      <ListRow
        icon="format-list-bulleted"
        tone="neutral"
        title={t('resume.arrange.title')}
        subtitle={t('resume.arrange.subtitle')}
        onPress={() => navigation.navigate('ResumeSections', { resumeId })}
      />
      <Divider />
      <ListRow
        icon="palette-outline"
        tone="neutral"
        title={t('resume.editor.template')}
        subtitle={t(`resume.templates.${templateId}.name`)}
        onPress={() => navigation.navigate('TemplatePicker', { resumeId })}
      />
      <Divider />
      <ListRow
        icon="file-outline"
        tone="neutral"
        title={t('resume.editor.paperSize')}
        trailing={
          <View style={styles.paperSize}>
            <SegmentedControl
              accessibilityLabel={t('resume.editor.paperSize')}
              values={vResume.entries.paperSize.options}
              selectedValue={paperSize}
              getLabel={size => t(`resume.paperSizes.${size}`)}
              onSelect={size => edit(draft => void (draft.paperSize = size))}
            />
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ paperSize: { minWidth: 128 } });
