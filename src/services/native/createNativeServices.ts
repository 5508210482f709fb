import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import { Appearance } from 'react-native';
import { getNumberFormatSettings, getTimeZone } from 'react-native-localize';
import { randomBytes } from 'react-native-quick-crypto';
import { v4 as createUuid } from 'uuid';
import { releaseAdSlot } from '../adSlot';
import { releaseBilling } from '../billing';
import { bundledDataset } from '../bundledDataset';
import type { Services } from '../types';
import { eraseTemporaryFiles } from './eraseTemporaryFiles';
import { keychainTokenStore } from './keychainTokenStore';
import { nativeFileSharer } from './nativeFileSharer';
import { nativeResumeServices } from './nativeResumeServices';
import { createNetInfoMonitor } from './netInfoMonitor';
import { requestTrackingPermission } from './requestTrackingPermission';

export function createNativeServices(apiUrl: string): Services {
  return {
    httpClient: axios.create({ baseURL: apiUrl }),
    storage: createAsyncStorage('worthdial'),
    tokenStore: keychainTokenStore,
    network: createNetInfoMonitor(),
    billing: releaseBilling,
    adSlot: releaseAdSlot,
    requestTrackingPermission,
    bundledDataset,
    locale: { getNumberSeparators: getNumberFormatSettings, getTimeZone },
    createId: () => createUuid({ random: randomBytes(16) }),
    getCurrentTime: () => new Date(),
    eraseTemporaryFiles,
    fileSharer: nativeFileSharer,
    clipboard: { copyText: text => Clipboard.setString(text) },
    setNativeColorScheme: Appearance.setColorScheme,
    ...nativeResumeServices,
  };
}
