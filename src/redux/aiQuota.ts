import { getAiQuota } from '../api/aiApi';
import { ApiError } from '../api/ApiError';
import { aiQuotaReceived } from './slice/aiQuotaSlice';
import type { AppThunk } from './store';

/** Keeps the previous quota when the request fails. */
export function refreshAiQuota(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    try {
      dispatch(aiQuotaReceived(await getAiQuota(api)));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  };
}
