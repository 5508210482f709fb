import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { HeroHeader } from '../../../components/layout/HeroHeader';
import { Touchable } from '../../../components/Touchable';
import { useColors } from '../../../context/ThemeContext';
import { sizes, spacing } from '../../../theme';
import type { PurchaseActions } from '../usePurchaseActions';

interface PaywallHeaderProps {
  message: string;
  actions: PurchaseActions;
}

export function PaywallHeader({ message, actions }: PaywallHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const isRestoring = actions.runningAction === 'restore';
  return (
    <HeroHeader>
      <View style={styles.toolbar}>
        <IconButton
          icon="close"
          color="onBrand"
          accessibilityLabel={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <Touchable
          aria-busy={isRestoring}
          disabled={actions.runningAction !== null}
          onPress={() => actions.restore()}
          style={styles.restore}
        >
          {isRestoring && <ActivityIndicator aria-hidden color={colors.onBrand} />}
          <AppText variant="label" color="onBrand">
            {t('paywall.restore')}
          </AppText>
        </Touchable>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="display" color="onBrand">
          {t('paywall.title')}
        </AppText>
        <AppText color="onBrand">{message}</AppText>
      </View>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  restore: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  text: { gap: spacing.xs, paddingBottom: spacing.sm },
});
