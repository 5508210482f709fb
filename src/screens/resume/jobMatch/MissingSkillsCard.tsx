import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { Chip, ChipGroup } from '../../../components/Chip';
import type { PostingSkill } from '../../../domain/jobMatch/matchJob';
import { AddSkillDialog } from './AddSkillDialog';

const POSTING_SECTIONS = ['required', 'description', 'preferred'] as const;

export function MissingSkillsCard({ skills }: { skills: PostingSkill[] }): ReactNode {
  const { t } = useTranslation();
  const [pendingName, setPendingName] = useState<string | null>(null);
  const groups = POSTING_SECTIONS.map(section => ({
    section,
    names: skills.filter(skill => skill.section === section).map(skill => skill.name),
  })).filter(group => group.names.length > 0);
  return (
    <Card>
      <CardHeading title={t('resume.match.missing')} subtitle={t('resume.match.missingHint')} />
      {groups.map(({ section, names }) => (
        <View key={section}>
          <AppText
            variant="captionStrong"
            color={section === 'required' ? 'warning' : 'secondaryText'}
          >
            {t(`resume.match.sections.${section}`)}
          </AppText>
          <ChipGroup>
            {names.map(name => (
              <Chip
                key={name}
                icon="plus"
                label={name}
                accessibilityLabel={t('resume.match.add', { name })}
                onPress={() => setPendingName(name)}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
      {pendingName !== null && (
        <AddSkillDialog name={pendingName} onDismissed={() => setPendingName(null)} />
      )}
    </Card>
  );
}
