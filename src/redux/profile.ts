import type { Profile } from '../api/generated';
import { selectRecord } from './records/selectors';
import { saveRecord } from './records/writeRecords';
import type { AppThunk, RootState } from './store';

export const PROFILE_ID = 'me';

export function selectProfile(state: RootState): Profile | undefined {
  return selectRecord(state, 'profile', PROFILE_ID)?.data;
}

export function saveProfile(profile: Omit<Profile, 'timeZone'>): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(
      saveRecord('profile', PROFILE_ID, { ...profile, timeZone: services.locale.getTimeZone() }),
    );
  };
}
