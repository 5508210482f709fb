import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Resume } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import {
  buildOutline,
  type OutlineEntry,
  type OutlineLine,
} from '../../../domain/resume/render/buildOutline';
import { joinTexts } from '../../../domain/text/joinTexts';
import { spacing } from '../../../theme';

function Lines({ lines }: { lines: OutlineLine[] }): ReactNode {
  return lines.map(({ label, text }, index) => (
    <AppText key={index}>{joinTexts([label, text], ': ')}</AppText>
  ));
}

function Entry({ entry }: { entry: OutlineEntry }): ReactNode {
  const affiliation = joinTexts([entry.organization, entry.location], ' · ');
  const details = joinTexts([affiliation, entry.dates, entry.url], '\n');
  return (
    <>
      <Divider />
      <View>
        {entry.title !== '' && <AppText variant="label">{entry.title}</AppText>}
        {details !== '' && (
          <AppText variant="caption" color="secondaryText">
            {details}
          </AppText>
        )}
        <Lines lines={entry.lines} />
        {entry.bullets.map((bullet, index) => (
          <View key={index} style={styles.bullet}>
            <AppText aria-hidden color="secondaryText">
              •
            </AppText>
            <AppText style={styles.bulletText}>{bullet}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

/** Everything that the saved resume will print. */
export function ImportedContent({ resume }: { resume: Resume }): ReactNode {
  const { t } = useTranslation();
  const { fullName, headline, contactRows, sections } = buildOutline(resume);
  return (
    <>
      {/* A keyboard can scroll a review without decisions only through a focusable element. */}
      <Card accessible tabIndex={0}>
        <View>
          <AppText role="heading" variant="heading" color={fullName ? 'text' : 'secondaryText'}>
            {fullName || t('resume.review.noName')}
          </AppText>
          {headline !== '' && <AppText>{headline}</AppText>}
          {contactRows.flat().map(({ text }, index) => (
            <AppText key={index} color="secondaryText">
              {text}
            </AppText>
          ))}
        </View>
      </Card>
      {sections.map(({ heading, lines, entries }, sectionIndex) => (
        <Card key={sectionIndex}>
          <AppText role="heading" variant="subheading">
            {heading}
          </AppText>
          <Lines lines={lines} />
          {entries.map((entry, index) => (
            <Entry key={index} entry={entry} />
          ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bullet: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  bulletText: { flex: 1 },
});
