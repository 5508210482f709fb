import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { usePermissions } from '../../../hooks/usePermissions';
import { spacing } from '../../../theme';

interface NextStepsCardProps {
  isSaved: boolean;
  onOpen: (routeName: 'ScriptForm' | 'Guidance') => void;
}

export function NextStepsCard({ isSaved, onOpen }: NextStepsCardProps): ReactNode {
  const { t } = useTranslation();
  const { tier } = usePermissions();
  return (
    <Card isList>
      <ListRow
        icon="message-text-outline"
        tone="ai"
        title={t('negotiation.title')}
        subtitle={t('negotiation.subtitle')}
        onPress={() => onOpen('ScriptForm')}
      />
      <Divider />
      <ListRow
        icon="trending-up"
        tone="ai"
        title={t('guidance.title')}
        subtitle={t('guidance.subtitle')}
        onPress={() => onOpen('Guidance')}
      />
      {!isSaved && (
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          {t(`negotiation.savesEstimate.${tier}`)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: spacing.gap } });
