import { showToast } from '../src/components/ToastHost';
import { createNativeServices } from '../src/services/native/createNativeServices';
import type { Services } from '../src/services/types';
import { getDefaultBehavior } from './behaviors';
import { DEV_PORTS } from './ports';
import { createStandIns } from './standIns/createStandIns';

/** The native services against the dev server, with the stand-ins that a phone also needs. */
export function createPhoneDevServices(): Services {
  const services = createNativeServices(`http://localhost:${DEV_PORTS.api}`);
  return { ...services, ...createStandIns(getDefaultBehavior, showToast) };
}
