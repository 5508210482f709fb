import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootParams } from './types';

export const RootStack = createNativeStackNavigator<RootParams>();

/** For forms and the Paywall. A native modal would cover the toasts and offset keyboard avoidance on iOS. */
export const slideUpOptions = { animation: 'slide_from_bottom' } as const;
