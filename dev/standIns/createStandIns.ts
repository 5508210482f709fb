import type { Services } from '../../src/services/types';
import type { GetBehavior } from '../behaviors';
import { createPlaceholderAdSlot } from './createPlaceholderAdSlot';
import { FakeBilling } from './FakeBilling';

/** The stand-ins that the phone's debug build and the preview share. */
export function createStandIns(
  getBehavior: GetBehavior,
  showMessage: (message: string) => void = console.info,
): Pick<Services, 'billing' | 'adSlot'> {
  return {
    billing: new FakeBilling(getBehavior, showMessage),
    adSlot: createPlaceholderAdSlot(getBehavior),
  };
}
