import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { useIsNarrowWindow } from '../../../components/layout/useIsNarrowWindow';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { useStartResume } from '../../resume/hooks/useStartResume';

export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startResume = useStartResume();
  const isNarrowWindow = useIsNarrowWindow();
  const actions = [
    {
      name: 'estimate',
      icon: 'chart-box-plus-outline',
      tone: 'brand',
      onPress: () => navigation.navigate('EstimateForm'),
    },
    {
      name: 'resume',
      icon: 'file-document-edit-outline',
      tone: 'ai',
      onPress: startResume,
    },
    {
      name: 'compare',
      icon: 'scale-balance',
      tone: 'success',
      onPress: () => navigation.navigate('Tabs', { screen: 'Offers' }),
    },
  ] as const;
  return (
    <View style={styles.row}>
      {actions.map(({ name, icon, tone, onPress }) => (
        <Touchable key={name} onPress={onPress} style={styles.action}>
          <Card style={styles.card}>
            <IconTile icon={icon} tone={tone} />
            <View style={[styles.label, isNarrowWindow && styles.narrowLabel]}>
              <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={1.5}>
                {t(`home.actions.${name}`)}
              </AppText>
            </View>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
  label: { alignSelf: 'stretch' },
  // Wraps every label, where the longest would wrap alone.
  narrowLabel: { paddingHorizontal: spacing.sm },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.gap,
  },
});
