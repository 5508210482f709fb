import { getEntitlement } from '../api/entitlementApi';
import { getLocalMonth } from '../domain/dates';
import { getPermissions, type Permissions } from '../domain/entitlement/permissions';
import { getEffectiveTier } from '../domain/entitlement/tier';
import { selectRecords } from './records/selectors';
import { entitlementReceived } from './slice/entitlementSlice';
import type { AppThunk, RootState } from './store';

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    dispatch(entitlementReceived(await getEntitlement(api)));
  };
}

export function selectPermissions(state: RootState, now: Date): Permissions {
  const month = getLocalMonth(now);
  return getPermissions(getEffectiveTier(state.entitlement.lastKnown, now), {
    monthlyEstimateCount: selectRecords(state, 'estimateUsage').filter(
      usage => usage.data.month === month,
    ).length,
  });
}
