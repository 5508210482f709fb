import { useNavigation } from '@react-navigation/native';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ResumeSectionKind } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import {
  createSection,
  getHeading,
  isItemEmpty,
  type ItemSectionKind,
} from '../../../domain/resume/sections';
import { sizes, spacing } from '../../../theme';
import { WriteSummaryButton } from '../ai/DraftButtons';
import { useResumeId, useResumeValue } from '../hooks/useResume';
import { useSectionItems } from '../hooks/useSectionItems';
import { BulletList } from './BulletList';
import { ItemRow } from './ItemRow';
import { SECTION_ICONS } from './sectionForms';
import { SummaryField } from './SummaryField';

function useSectionLink(kind: ResumeSectionKind): { heading: string; openSection: () => void } {
  const navigation = useNavigation();
  const resumeId = useResumeId();
  const heading = useResumeValue(({ sections }) =>
    getHeading(sections.find(section => section.kind === kind) ?? createSection(kind)),
  );
  return { heading, openSection: () => navigation.navigate('ResumeSection', { resumeId, kind }) };
}

/** A section that is edited in place. `action` goes opposite its heading. */
function ExpandedCard({
  kind,
  action,
  children,
}: PropsWithChildren<{ kind: ResumeSectionKind; action?: ReactNode }>): ReactNode {
  const { t } = useTranslation();
  const { heading, openSection } = useSectionLink(kind);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={t('resume.editor.editSection', { heading })}
          onPress={() => openSection()}
          style={styles.headingButton}
        >
          <AppText variant="subheading" style={styles.heading}>
            {heading}
          </AppText>
          <Icon name="pencil-outline" size={16} />
        </Touchable>
        {action}
      </View>
      {children}
    </Card>
  );
}

function JobHistoryCard(): ReactNode {
  const { t } = useTranslation();
  const { ids, addItem } = useSectionItems('experience');
  const addButton = (
    <Button
      variant="link"
      icon="plus"
      label={t('resume.sections.experience.add')}
      onPress={addItem}
    />
  );
  return (
    <ExpandedCard kind="experience" action={addButton}>
      {ids.length === 0 && (
        <AppText color="secondaryText">{t('resume.sections.experience.hint')}</AppText>
      )}
      {ids.map((itemId, index) => (
        <Fragment key={itemId}>
          {index > 0 && <Divider />}
          <ItemRow address={{ kind: 'experience', itemId }} />
          <BulletList address={{ kind: 'experience', itemId }} />
        </Fragment>
      ))}
    </ExpandedCard>
  );
}

function CollapsedCard({ kind }: { kind: ItemSectionKind }): ReactNode {
  const { t } = useTranslation();
  const { heading, openSection } = useSectionLink(kind);
  const count = useResumeValue(resume => {
    const items = resume[kind].filter(item => !isItemEmpty(item));
    return kind === 'skills'
      ? items.reduce((sum, item) => sum + (item.keywords.length || 1), 0)
      : items.length;
  });
  const countText = t(kind === 'skills' ? 'resume.editor.skillCount' : 'resume.editor.entryCount', {
    count,
  });
  return (
    <Card isList>
      <ListRow
        icon={SECTION_ICONS[kind]}
        title={heading}
        subtitle={count > 0 ? countText : t(`resume.sections.${kind}.hint`)}
        onPress={openSection}
      />
    </Card>
  );
}

export function SectionCard({ kind }: { kind: ResumeSectionKind }): ReactNode {
  if (kind === 'experience') return <JobHistoryCard />;
  if (kind !== 'summary') return <CollapsedCard kind={kind} />;
  return (
    <ExpandedCard kind="summary" action={<WriteSummaryButton />}>
      <SummaryField />
    </ExpandedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  headingButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  heading: { flexShrink: 1 },
});
