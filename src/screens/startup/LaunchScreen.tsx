import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/Logo';
import { createThemedStyles } from '../../context/ThemeContext';

/** Continues the native launch screen while storage is read. */
export function LaunchScreen(): ReactNode {
  return (
    <View style={useStyles().screen}>
      <Logo size={96} />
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
