import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

/** Light status bar icons while a screen with a blue header is focused. */
export function FocusedStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
