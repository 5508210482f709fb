import { NativeModules } from 'react-native';
import { showToast } from '../src/components/ToastHost';
import { createNativeServices } from '../src/services/native/createNativeServices';
import type { Services } from '../src/services/types';
import { getDefaultBehavior } from './behaviors';
import { DEV_PORTS } from './ports';
import { createStandIns } from './standIns/createStandIns';

interface SourceCodeModule {
  getConstants(): { scriptURL: string };
}

/** The dev server runs on the host from which Metro served this bundle. */
function getDevApiUrl(): string {
  const { scriptURL } = (NativeModules.SourceCode as SourceCodeModule).getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEV_PORTS.api}`;
}

/** The native services against the dev server, with the stand-ins that a phone also needs. */
export function createPhoneDevServices(): Services {
  return {
    ...createNativeServices(getDevApiUrl()),
    ...createStandIns(getDefaultBehavior, showToast),
  };
}
