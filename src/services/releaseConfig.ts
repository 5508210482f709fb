import { Platform } from 'react-native';
import { storeUrls } from '../../app.json';

/** Throws unless `apiUrl` uses HTTPS: a release build never sends tokens or pay in clear text. */
export function requireHttpsUrl(apiUrl: string): string {
  if (!apiUrl.startsWith('https://'))
    throw new Error(`apiUrl in app.json must start with https://, but is "${apiUrl}"`);
  return apiUrl;
}

export function getStoreUrl(): string {
  return Platform.OS === 'ios' ? storeUrls.ios : storeUrls.android;
}
