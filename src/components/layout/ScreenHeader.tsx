import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_AREA_MAX_FONT_SCALE, sizes, spacing } from '../../theme';
import { AppText, MaxFontScaleContext } from '../AppText';
import { IconButton } from '../IconButton';

interface ScreenHeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to the navigator's back action. */
  onBack?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onBack,
  action,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
        <View style={styles.side}>
          {leading !== 'none' && (
            <IconButton
              icon={leading === 'back' ? 'chevron-left' : 'close'}
              size={leading === 'back' ? 28 : 24}
              accessibilityLabel={t(`common.${leading}`)}
              onPress={onBack ?? (() => navigation.goBack())}
            />
          )}
        </View>
        <AppText
          role={title ? 'heading' : undefined}
          variant="heading"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.side}>{action}</View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  side: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
});
