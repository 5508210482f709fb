import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';

const LINKS = [
  { screen: 'SubscriptionTerms', labelKey: 'paywall.termsLink' },
  { screen: 'Privacy', labelKey: 'settings.privacy.title' },
] as const;

export function PaywallLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="secondaryText">
        {t('paywall.renewal')}
      </AppText>
      {LINKS.map(({ screen, labelKey }) => (
        <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.link}>
          <AppText variant="caption" color="link">
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
