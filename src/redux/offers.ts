import { createSelector } from '@reduxjs/toolkit';
import type { Offer } from '../api/generated';
import { selectRecords } from './records/selectors';
import { saveRecord } from './records/writeRecords';
import type { AppThunk, RootState } from './store';

/** Newest first. */
export const selectOffers = createSelector(
  [(state: RootState) => selectRecords(state, 'offer')],
  records =>
    [...records].sort((left, right) => (left.data.createdAt < right.data.createdAt ? 1 : -1)),
);

export function createOffer(offer: Omit<Offer, 'createdAt'>): AppThunk {
  return (dispatch, _getState, { services }) => {
    const createdAt = services.getCurrentTime().toISOString();
    dispatch(saveRecord('offer', services.createId(), { ...offer, createdAt }));
  };
}
