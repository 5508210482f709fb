import type { Estimate } from '../api/generated';
import { getLocalMonth } from '../domain/dates';
import { selectPermissions } from './entitlement';
import type { AppRecord } from './records/recordTypes';
import { selectRecords, selectStoredRecord } from './records/selectors';
import { saveRecord } from './records/writeRecords';
import type { AppThunk, RootState } from './store';

/** Newest first. */
export function selectEstimates(state: RootState): AppRecord<'estimate'>[] {
  return selectRecords(state, 'estimate');
}

/** The newest estimate that has a score, or else the newest. */
export function selectFeaturedEstimate(state: RootState): AppRecord<'estimate'> | undefined {
  const estimates = selectEstimates(state);
  return estimates.find(({ data }) => data.score !== null) ?? estimates[0];
}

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
