import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../context/ThemeContext';
import { spacing } from '../theme';
import { AppText } from './AppText';

/** The mark and the app's name, for use on a blue background. */
export function Logo(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.logo}>
      <Svg aria-hidden width={40} height={40} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors.onBrand} />
        <Path
          d="M14.1 35.4a14 14 0 1 1 19.8 0"
          fill="none"
          stroke={colors.brand}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
        <Path d="M24 26l5.5-7" stroke={colors.aiAccent} strokeWidth={3.5} strokeLinecap="round" />
        <Circle cx={24} cy={26} r={3.6} fill={colors.aiAccent} />
      </Svg>
      <AppText variant="title" color="onBrand">
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
