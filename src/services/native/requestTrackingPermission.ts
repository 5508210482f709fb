import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

/** Android has no tracking prompt, so its users give no consent and get non-personalized ads. */
export async function requestTrackingPermission(): Promise<boolean> {
  if (Platform.OS !== 'ios') return false;
  return (await request(PERMISSIONS.IOS.APP_TRACKING_TRANSPARENCY)) === RESULTS.GRANTED;
}
