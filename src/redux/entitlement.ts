import { ApiError, hasErrorCode, isAccountChangeError } from '../api/ApiError';
import { submitReceipt } from '../api/entitlementApi';
import type { Plan } from '../api/generated';
import { getLocalMonth } from '../domain/dates';
import { getPermissions, type Permissions } from '../domain/entitlement/permissions';
import { getEffectiveTier } from '../domain/entitlement/tier';
import { selectRecords } from './records/selectors';
import { entitlementReceived, receiptsQueued, receiptSettled } from './slice/entitlementSlice';
import type { AppThunk, RootState } from './store';

/** A receipt leaves the queue only when the server accepts or refuses it. Rejects with the first error. */
export function submitPendingReceipts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    let refusal: ApiError | undefined;
    for (const receipt of getState().entitlement.pendingReceipts) {
      try {
        dispatch(entitlementReceived(await submitReceipt(api, receipt)));
      } catch (error) {
        if (!hasErrorCode(error, 'receipt_invalid', 'receipt_already_claimed')) throw error;
        refusal ??= error;
      }
      dispatch(receiptSettled(receipt));
    }
    if (refusal) throw refusal;
  };
}

function checkEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    const { lastKnown } = getState().entitlement;
    const entitlement = await services.billing.getEntitlement(api);
    // A purchase that completed during the request is newer than this response.
    if (getState().entitlement.lastKnown === lastKnown) dispatch(entitlementReceived(entitlement));
  };
}

/** Part of every full sync. A receipt that fails again stays queued and does not block the sync. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(submitPendingReceipts()).catch((error: unknown) => {
      if (isAccountChangeError(error)) throw error;
    });
    await dispatch(checkEntitlement());
  };
}

/** Checks the entitlement first, so that nobody is charged while the server is unreachable or Pro is active. */
export function purchasePlan(plan: Plan): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    await dispatch(checkEntitlement());
    if (getState().entitlement.lastKnown?.tier === 'pro') return;
    await dispatch(claimReceipts(async () => [await services.billing.purchase(plan)]));
  };
}

export function restorePurchases(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(checkEntitlement());
    await dispatch(claimReceipts(() => services.billing.restore()));
  };
}

/** Queues the store's receipts before it submits them, so that a failed request loses no purchase. */
function claimReceipts(getReceipts: () => Promise<string[]>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = getState().account?.user.id;
    const receipts = await getReceipts();
    if (getState().account?.user.id !== userId)
      throw new ApiError('cancelled', 'The account changed during the store request');
    dispatch(receiptsQueued(receipts));
    await dispatch(submitPendingReceipts());
  };
}

export function selectHasPendingReceipt(state: RootState): boolean {
  return state.entitlement.pendingReceipts.length > 0;
}

/** False before this launch's check settles and while a receipt is queued: the user may then have Pro. */
export function selectIsTierKnown(state: RootState): boolean {
  const { isOnline, isSessionExpired, lastSyncedAt, syncErrorCode } = state.status;
  const isFirstCheckPending = isOnline && !isSessionExpired && !lastSyncedAt && !syncErrorCode;
  return (
    state.entitlement.lastKnown !== null && !isFirstCheckPending && !selectHasPendingReceipt(state)
  );
}

export function selectPermissions(state: RootState, now: Date): Permissions {
  const month = getLocalMonth(now);
  return getPermissions(getEffectiveTier(state.entitlement.lastKnown, now), {
    monthlyEstimateCount: selectRecords(state, 'estimateUsage').filter(
      usage => usage.data.month === month,
    ).length,
  });
}
