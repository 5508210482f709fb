import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Script } from '../../../api/generated';
import { AiPill } from '../../../components/ai/AiPill';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { InputBox } from '../../../components/form/InputBox';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { createThemedStyles } from '../../../context/ThemeContext';
import { isAnchorInText } from '../../../domain/negotiation/anchorMentions';
import {
  MAX_SECTION_LENGTH,
  SECTION_NAMES,
  type SectionName,
} from '../../../domain/negotiation/scriptText';
import { removeUnstorableCharacters } from '../../../domain/resume/limits';
import { useMoney } from '../../../hooks/useMoney';
import { radius, spacing } from '../../../theme';

const NUMBER_SIZE = 26;

interface SectionsCardProps {
  script: Script;
  isDraft: boolean;
  onChange: (script: Script) => void;
  onCopy: (text: string) => void;
}

export function SectionsCard({ script, isDraft, onChange, onCopy }: SectionsCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { separators } = useMoney();
  const [editedName, setEditedName] = useState<SectionName | null>(null);

  function changeSection(name: SectionName, text: string): void {
    onChange({
      ...script,
      sections: { ...script.sections, [name]: removeUnstorableCharacters(text) },
    });
  }

  return (
    <Card style={styles.card}>
      {SECTION_NAMES.map((name, index) => {
        const heading = t(`negotiation.sections.${name}`);
        const text = script.sections[name];
        const isEditing = name === editedName;
        return (
          <View key={name}>
            <View style={styles.header}>
              <View aria-hidden style={styles.number}>
                <AppText variant="captionStrong" color="link" allowFontScaling={false}>
                  {index + 1}
                </AppText>
              </View>
              <AppText role="heading" variant="label" style={styles.heading}>
                {heading}
              </AppText>
              <IconButton
                icon={isEditing ? 'check' : 'pencil-outline'}
                size={20}
                color={isEditing ? 'link' : 'secondaryText'}
                accessibilityLabel={t(
                  isEditing ? 'negotiation.finishEditing' : 'negotiation.editSection',
                  { heading },
                )}
                onPress={() => setEditedName(isEditing ? null : name)}
              />
              <IconButton
                icon="content-copy"
                size={20}
                color="secondaryText"
                accessibilityLabel={t('negotiation.copySection', { heading })}
                onPress={() => onCopy(text)}
              />
            </View>
            <View style={styles.body}>
              {isEditing ? (
                <InputBox
                  aria-label={heading}
                  value={text}
                  onChangeText={newText => changeSection(name, newText)}
                  maxLength={MAX_SECTION_LENGTH}
                  multiline
                  autoFocus
                  style={styles.input}
                />
              ) : (
                <AppText selectable color="secondaryText">
                  {text}
                </AppText>
              )}
              {name === 'anchor' && !isEditing && !isAnchorInText(script, separators) && (
                <Notice
                  tone="warning"
                  message={t('negotiation.anchor.notInText', { amount: script.anchorText })}
                />
              )}
            </View>
          </View>
        );
      })}
      <View style={styles.footer}>
        <AiPill label={t('ai.draft')} />
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          {t(isDraft ? 'negotiation.draftHint' : 'negotiation.savedHint')}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.gap },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
  heading: { flex: 1, marginLeft: spacing.gap },
  body: { gap: spacing.sm, marginBottom: spacing.xs, marginLeft: NUMBER_SIZE + spacing.gap },
  input: { minHeight: 150 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.gap,
  },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
}));
