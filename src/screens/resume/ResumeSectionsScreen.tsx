import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/ToastHost';
import { insertSection, moveElement } from '../../domain/resume/edits';
import {
  createSection,
  getHeading,
  REQUIRED_SECTION_KINDS,
  SECTION_KINDS,
  type ResumeSection,
} from '../../domain/resume/sections';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { ResumeLayout } from './components/ResumeLayout';
import { ListControls } from './editor/ListControls';
import { SECTION_ICONS } from './editor/sectionForms';
import { useEditResume, useResumeValue } from './hooks/useResume';

function CurrentSections(): ReactNode {
  const { t } = useTranslation();
  const edit = useEditResume();
  const resume = useResumeValue(stored => stored);

  function removeSection(section: ResumeSection, index: number): void {
    const { kind } = section;
    if (kind === 'summary') return;
    edit(draft => {
      draft.sections.splice(index, 1);
      draft[kind] = [];
    });
    const restoreSection = (): void =>
      void edit(draft => {
        insertSection(draft, section, index);
        draft[kind].unshift(...resume[kind]);
      });
    showToast(t('resume.editor.removed', { name: getHeading(section) }), {
      label: t('common.undo'),
      onPress: restoreSection,
    });
  }

  return (
    <Card isList>
      {resume.sections.map((section, index) => (
        <Fragment key={section.kind}>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            <AppText variant="label" style={styles.heading}>
              {getHeading(section)}
            </AppText>
            <ListControls
              name={getHeading(section)}
              index={index}
              count={resume.sections.length}
              onMove={offset => edit(draft => moveElement(draft.sections, index, index + offset))}
              onRemove={
                REQUIRED_SECTION_KINDS.includes(section.kind)
                  ? undefined
                  : () => removeSection(section, index)
              }
            />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

function AvailableSections(): ReactNode {
  const { t } = useTranslation();
  const edit = useEditResume();
  const kinds = useResumeValue(({ sections }) =>
    SECTION_KINDS.filter(kind => !sections.some(section => section.kind === kind)),
  );
  if (kinds.length === 0) return null;
  return (
    <>
      <AppText role="heading" variant="subheading" style={styles.addHeading}>
        {t('resume.arrange.add')}
      </AppText>
      <Card isList>
        {kinds.map((kind, index) => (
          <Fragment key={kind}>
            {index > 0 && <Divider />}
            <ListRow
              icon={SECTION_ICONS[kind]}
              title={t(`resume.sections.${kind}.name`)}
              subtitle={t(`resume.sections.${kind}.hint`)}
              trailing={<Icon name="plus" color="link" />}
              onPress={() => edit(draft => insertSection(draft, createSection(kind)))}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

export function ResumeSectionsScreen({ route }: RootScreenProps<'ResumeSections'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ResumeLayout resumeId={route.params.resumeId} title={t('resume.arrange.title')}>
      <AppText color="secondaryText">{t('resume.arrange.intro')}</AppText>
      <CurrentSections />
      <AvailableSections />
    </ResumeLayout>
  );
}

const styles = StyleSheet.create({
  addHeading: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  // With large text the controls wrap below the heading, so that no word breaks.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.xs,
  },
  heading: { flexGrow: 1, flexShrink: 1 },
});
