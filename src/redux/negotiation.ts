import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from './records/selectors';
import type { RootState } from './store';

function sortNewestFirst<TRecord extends { data: { createdAt: string } }>(
  records: TRecord[],
): TRecord[] {
  return [...records].sort((left, right) => (left.data.createdAt < right.data.createdAt ? 1 : -1));
}

export const selectScripts = createSelector(
  [(state: RootState) => selectRecords(state, 'script')],
  records => sortNewestFirst(records),
);

export const selectPlans = createSelector(
  [(state: RootState) => selectRecords(state, 'guidance')],
  records => sortNewestFirst(records),
);
