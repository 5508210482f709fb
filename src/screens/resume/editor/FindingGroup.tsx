import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import type { AtsRule, Finding } from '../../../domain/resume/ats/checkResume';
import { DEFAULT_HEADINGS } from '../../../domain/resume/sections';
import { sizes, spacing } from '../../../theme';
import { useEditResume, useResumeId } from '../hooks/useResume';

function useOpenField(): (target: Finding['target']) => void {
  const navigation = useNavigation();
  const resumeId = useResumeId();
  return target => {
    if (target.type === 'contact') {
      navigation.navigate('ResumeContact', { resumeId, focusedField: target.field });
    } else if (target.type === 'section') {
      navigation.navigate('ResumeSection', {
        resumeId,
        kind: target.kind,
        focusedField: target.field,
      });
    } else {
      const { kind, itemId, field } = target;
      navigation.navigate('ResumeItem', { resumeId, kind, itemId, focusedField: field });
    }
  };
}

function FindingRow({ finding: { rule, target, excerpt, fix } }: { finding: Finding }): ReactNode {
  const { t } = useTranslation();
  const openField = useOpenField();
  const edit = useEditResume();

  const fieldName =
    target.type === 'contact'
      ? t(`resume.fields.${target.field}`)
      : t(`resume.sections.${target.kind}.name`);
  return (
    <>
      <Touchable onPress={() => openField(target)} style={styles.row}>
        <AppText numberOfLines={2} style={styles.excerpt}>
          {excerpt || fieldName}
        </AppText>
        <Icon name="chevron-right" />
      </Touchable>
      {fix && target.type === 'section' && (
        <Button
          variant="secondary"
          label={
            rule === 'itemOrder'
              ? t('resume.check.sort')
              : t('resume.check.useHeading', { heading: DEFAULT_HEADINGS[target.kind] })
          }
          onPress={() => edit(fix)}
          style={styles.fixButton}
        />
      )}
    </>
  );
}

/** Explains one rule, and lists the fields that break it. */
export function FindingGroup({
  rule,
  findings,
}: {
  rule: AtsRule;
  findings: Finding[];
}): ReactNode {
  const { t } = useTranslation();
  const openField = useOpenField();
  const [firstFinding] = findings;
  return (
    <Card isList>
      <ListRow
        icon="alert-circle-outline"
        tone={rule === 'longBullet' ? 'error' : 'warning'}
        title={t(`resume.check.rules.${rule}.title`)}
        subtitle={t(`resume.check.rules.${rule}.reason`)}
        trailing={null}
        onPress={firstFinding && (() => openField(firstFinding.target))}
      />
      {findings.map(finding => (
        <Fragment key={Object.values(finding.target).join('/')}>
          <Divider />
          <FindingRow finding={finding} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.gap,
  },
  excerpt: { flex: 1 },
  fixButton: { marginBottom: spacing.md },
});
