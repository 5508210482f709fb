import type { AxiosInstance } from 'axios';
import type { Dataset } from '../api/generated';
import type { AdServices } from './adSlot';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { DeviceLocale } from './deviceLocale';
import type { FileSharer } from './fileSharer';
import type { NetworkMonitor } from './networkMonitor';
import type { ResumeServices } from './resumeServices';
import type { KeyValueStorage } from './storage';
import type { TokenStore } from './tokenStore';

/** The services that the store and sync need; they run without React Native. */
export interface CoreServices {
  httpClient: AxiosInstance;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  billing: Billing;
  bundledDataset: Dataset;
  locale: DeviceLocale;
  createId: () => string;
  getCurrentTime: () => Date;
  /** Erases the copies of exported and shared files that native libraries leave behind. */
  eraseTemporaryFiles: () => Promise<void>;
}

/** Everything that an entry point passes to `App`. */
export interface Services extends CoreServices, AdServices, ResumeServices {
  fileSharer: FileSharer;
  clipboard: Clipboard;
  setNativeColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
}
