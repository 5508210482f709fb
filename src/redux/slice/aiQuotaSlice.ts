import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AiQuota } from '../../api/generated';
import { accountCleared } from '../actions';
import { signedIn } from './accountSlice';

/** The server's last answer, for display only: the server enforces the quota. It is not persisted. */
export const aiQuotaSlice = createSlice({
  name: 'aiQuota',
  initialState: null as AiQuota | null,
  reducers: {
    aiQuotaReceived: (_state, { payload }: PayloadAction<AiQuota>) => payload,
  },
  extraReducers: builder => {
    builder.addCase(accountCleared, () => null).addCase(signedIn, () => null);
  },
});

export const { aiQuotaReceived } = aiQuotaSlice.actions;
