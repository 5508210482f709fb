import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { v4 as createUuid } from 'uuid';
import type { Dataset, Tokens } from '../../src/api/generated';
import { showToast } from '../../src/components/ToastHost';
import { bundledDataset } from '../../src/services/bundledDataset';
import type { DeviceLocale } from '../../src/services/deviceLocale';
import type { NetworkMonitor } from '../../src/services/networkMonitor';
import type { TokenStore } from '../../src/services/tokenStore';
import type { Services } from '../../src/services/types';
import { addStorageFaults } from '../standIns/addStorageFaults';
import { createStandIns } from '../standIns/createStandIns';
import { getBrowserBehavior } from './browserBehaviors';
import { browserFileSharer } from './browserFileSharer';
import { previewResumeServices } from './previewResumeServices';

declare global {
  interface Window {
    /** Set by an end-to-end test before the page loads. */
    fixtureDataset?: Partial<Dataset>;
  }
}

const NETWORK_EVENTS = ['online', 'offline', 'storage'];

const browserNetwork: NetworkMonitor = {
  isOnline: () => navigator.onLine && getBrowserBehavior('network') === 'online',
  subscribe(listener) {
    NETWORK_EVENTS.forEach(name => addEventListener(name, listener));
    return () => NETWORK_EVENTS.forEach(name => removeEventListener(name, listener));
  },
};

const browserTokenStore: TokenStore = {
  loadTokens: () =>
    Promise.resolve(JSON.parse(localStorage.getItem('tokens') ?? 'null') as Tokens | null),
  saveTokens(tokens) {
    localStorage.setItem('tokens', JSON.stringify(tokens));
    return Promise.resolve();
  },
  clearTokens() {
    localStorage.removeItem('tokens');
    return Promise.resolve();
  },
};

const browserLocale: DeviceLocale = {
  getNumberSeparators() {
    const parts = new Intl.NumberFormat(navigator.language).formatToParts(10_000.5);
    const findPart = (type: string): string => parts.find(part => part.type === type)?.value ?? '';
    return { decimalSeparator: findPart('decimal'), groupingSeparator: findPart('group') };
  },
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export function createPreviewServices(): Services {
  return {
    httpClient: axios.create({ baseURL: '/api' }),
    storage: addStorageFaults(createAsyncStorage('worthdial'), getBrowserBehavior),
    tokenStore: browserTokenStore,
    network: browserNetwork,
    bundledDataset: window.fixtureDataset
      ? { ...bundledDataset, ...window.fixtureDataset }
      : bundledDataset,
    locale: browserLocale,
    createId: () => createUuid(),
    getCurrentTime: () => new Date(),
    // The preview writes no files.
    eraseTemporaryFiles: () => Promise.resolve(),
    fileSharer: browserFileSharer,
    clipboard: { copyText: text => void navigator.clipboard.writeText(text) },
    requestTrackingPermission: () => Promise.resolve(getBrowserBehavior('tracking') === 'allow'),
    // The preview draws no system views.
    setNativeColorScheme: () => undefined,
    ...previewResumeServices,
    ...createStandIns(getBrowserBehavior, showToast),
  };
}
