import type { Offer } from '../api/generated';
import { selectProfile } from './profile';
import type { AppRecord } from './records/recordTypes';
import { selectRecords } from './records/selectors';
import { saveRecord } from './records/writeRecords';
import { homeCityChanged } from './slice/preferencesSlice';
import type { AppThunk, RootState } from './store';

/** Newest first. */
export function selectOffers(state: RootState): AppRecord<'offer'>[] {
  return selectRecords(state, 'offer');
}

export function createOffer(offer: Omit<Offer, 'createdAt'>): AppThunk {
  return (dispatch, _getState, { services }) => {
    const createdAt = services.getCurrentTime().toISOString();
    dispatch(saveRecord('offer', services.createId(), { ...offer, createdAt }));
  };
}

function selectProfileCityId(state: RootState): string {
  return selectProfile(state)?.cityId ?? '';
}

/** The chosen city, or the profile's city if none was chosen since that last changed. */
export function selectHomeCityId(state: RootState): string {
  const { homeCity } = state.preferences;
  const profileCityId = selectProfileCityId(state);
  return homeCity?.profileCityId === profileCityId ? homeCity.cityId : profileCityId;
}

export function chooseHomeCity(cityId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(homeCityChanged({ cityId, profileCityId: selectProfileCityId(getState()) }));
  };
}
