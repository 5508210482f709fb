import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Resume, ResumeTemplateId } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/ThemeContext';
import { canUseTemplate } from '../../../domain/entitlement/resumeAccess';
import { usePermissions } from '../../../hooks/usePermissions';
import { spacing } from '../../../theme';
import { DocumentPage } from './DocumentPage';

interface TemplateCardProps {
  templateId: ResumeTemplateId;
  sample: Resume;
  isSelected: boolean;
  onPress: () => void;
}

export function TemplateCard({
  templateId,
  sample,
  isSelected,
  onPress,
}: TemplateCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLocked = !canUseTemplate(templateId, usePermissions());
  const name = t(`resume.templates.${templateId}.name`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? t('resume.picker.lockedName', { template: name }) : name}
      accessibilityHint={t(`resume.templates.${templateId}.description`)}
      onPress={() => onPress()}
      style={styles.cell}
    >
      <Card style={[styles.card, isSelected && styles.selected]}>
        <DocumentPage resume={sample} templateId={templateId} isThumbnail />
        <View style={styles.caption}>
          <AppText variant="label">{name}</AppText>
          {isLocked && <Badge icon="lock" label={t('common.pro')} />}
          {!isLocked && isSelected && <Icon name="check-circle" color="link" size={20} />}
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: { width: '48.4%' },
  card: { flexGrow: 1, padding: spacing.sm, gap: spacing.sm },
  selected: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  caption: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
