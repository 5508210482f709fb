import { createSelector } from '@reduxjs/toolkit';
import type { Estimate } from '../api/generated';
import { getLocalMonth } from '../domain/dates';
import { selectPermissions } from './entitlement';
import { selectRecords, selectStoredRecord } from './records/selectors';
import { saveRecord } from './records/writeRecords';
import type { AppThunk, RootState } from './store';

/** Newest first. */
export const selectEstimates = createSelector(
  [(state: RootState) => selectRecords(state, 'estimate')],
  records =>
    [...records].sort((left, right) => (left.data.createdAt < right.data.createdAt ? 1 : -1)),
);

/** Saves the estimate and counts it once against the free quota. Returns false when the quota is used up. */
export function saveEstimate(id: string, estimate: Estimate): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    const now = services.getCurrentTime();
    const { canSaveEstimate, tier } = selectPermissions(getState(), now);
    const wasSavedBefore = selectStoredRecord(getState(), 'estimate', id) !== undefined;
    if (!wasSavedBefore && !canSaveEstimate) return false;

    dispatch(saveRecord('estimate', id, estimate));
    if (!wasSavedBefore && tier === 'free')
      dispatch(saveRecord('estimateUsage', id, { month: getLocalMonth(now) }));
    return true;
  };
}
