import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { Chip, ChipGroup } from '../../../components/Chip';
import type { Requirement } from '../../../domain/jobMatch/findRequirements';
import { AddSkillDialog } from './AddSkillDialog';

const POSTING_SECTIONS = ['required', 'description', 'preferred'] as const;

interface SkillChipsProps {
  names: string[];
  /** Shown between the chips. */
  separator?: string;
  onSelect: (name: string) => void;
}

function SkillChips({ names, separator, onSelect }: SkillChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {names.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && separator !== undefined && (
            <AppText color="secondaryText" style={styles.separator}>
              {separator}
            </AppText>
          )}
          <Chip
            icon="plus"
            label={name}
            accessibilityLabel={t('resume.match.add', { name })}
            onPress={() => onSelect(name)}
          />
        </Fragment>
      ))}
    </ChipGroup>
  );
}

/** In each section, the single skills share a row and each choice has its own. */
export function MissingSkillsCard({ requirements }: { requirements: Requirement[] }): ReactNode {
  const { t } = useTranslation();
  const [pendingName, setPendingName] = useState<string | null>(null);
  const groups = POSTING_SECTIONS.map(section => ({
    section,
    nameLists: requirements.filter(other => other.section === section).map(({ names }) => names),
  })).filter(group => group.nameLists.length > 0);
  return (
    <Card>
      <CardHeading title={t('resume.match.missing')} subtitle={t('resume.match.missingHint')} />
      {groups.map(({ section, nameLists }) => (
        <View key={section}>
          <AppText
            variant="captionStrong"
            color={section === 'required' ? 'warning' : 'secondaryText'}
          >
            {t(`resume.match.sections.${section}`)}
          </AppText>
          <SkillChips
            names={nameLists.filter(names => names.length === 1).flat()}
            onSelect={setPendingName}
          />
          {nameLists
            .filter(names => names.length > 1)
            .map(names => (
              <SkillChips
                key={names.join()}
                names={names}
                separator={t('resume.match.or')}
                onSelect={setPendingName}
              />
            ))}
        </View>
      ))}
      {pendingName !== null && (
        <AddSkillDialog name={pendingName} onDismissed={() => setPendingName(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ separator: { alignSelf: 'center' } });
