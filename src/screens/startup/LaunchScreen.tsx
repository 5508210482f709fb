import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useColors } from '../../context/ThemeContext';

/** Continues the native launch screen's background while storage is read. */
export function LaunchScreen(): ReactNode {
  const colors = useColors();
  return (
    <View style={useStyles().screen}>
      <ActivityIndicator aria-hidden size="large" color={colors.onBrand} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
}));
