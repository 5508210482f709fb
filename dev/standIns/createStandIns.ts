import type { Services } from '../../src/services/types';
import type { GetBehavior } from '../behaviors';
import { FakeBilling } from './FakeBilling';

/** The stand-ins that the phone's debug build and the preview share. */
export function createStandIns(getBehavior: GetBehavior): Pick<Services, 'billing'> {
  return { billing: new FakeBilling(getBehavior) };
}
