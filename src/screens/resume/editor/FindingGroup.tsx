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

function FindingRow({ finding: { rule, target, excerpt, fix } }: { finding: Finding }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resumeId = useResumeId();
  const edit = useEditResume();

  function openField(): void {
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
  }

  const fieldName =
    target.type === 'contact'
      ? t(`resume.fields.${target.field}`)
      : t(`resume.sections.${target.kind}.name`);
  return (
    <>
      <Touchable onPress={openField} style={styles.row}>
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
  return (
    <Card isList>
      <ListRow
        icon="alert-circle-outline"
        tone={rule === 'longBullet' ? 'error' : 'warning'}
        title={t(`resume.check.rules.${rule}.title`)}
        subtitle={t(`resume.check.rules.${rule}.reason`)}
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
