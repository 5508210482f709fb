import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiErrorCode } from '../../api/ApiError';
import { accountCleared } from '../actions';
import { signedIn } from './accountSlice';

/** The state of this run of the app; it is not persisted. */
export interface StatusState {
  isOnline: boolean;
  isSyncing: boolean;
  syncErrorCode: ApiErrorCode | 'unknown' | null;
  lastSyncedAt: string | null;
  isSessionExpired: boolean;
  hasStorageError: boolean;
}

const initialState: StatusState = {
  isOnline: true,
  isSyncing: false,
  syncErrorCode: null,
  lastSyncedAt: null,
  isSessionExpired: false,
  hasStorageError: false,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged: (state, { payload }: PayloadAction<Partial<StatusState>>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(accountCleared, ({ isOnline }) => ({ ...initialState, isOnline }))
      .addCase(signedIn, state => ({ ...state, isSessionExpired: false, syncErrorCode: null }));
  },
});

export const { statusChanged } = statusSlice.actions;
