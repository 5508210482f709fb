import type { Offer } from '../api/generated';
import type { AppRecord } from './records/recordTypes';
import { selectRecords } from './records/selectors';
import { saveRecord } from './records/writeRecords';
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
