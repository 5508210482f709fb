import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Entitlement } from '../../api/generated';
import { vEntitlement } from '../../api/generated/valibot.gen';
import { accountCleared } from '../actions';

export const EntitlementStateSchema = v.object({
  lastKnown: v.nullable(vEntitlement),
  /** Store receipts that the server has neither accepted nor refused. */
  pendingReceipts: v.array(v.string()),
});

const initialState: v.InferOutput<typeof EntitlementStateSchema> = {
  lastKnown: null,
  pendingReceipts: [],
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementReceived: (state, { payload }: PayloadAction<Entitlement>) => {
      state.lastKnown = payload;
    },
    receiptsQueued: (state, { payload }: PayloadAction<string[]>) => {
      state.pendingReceipts = [...new Set([...state.pendingReceipts, ...payload])];
    },
    receiptSettled: (state, { payload }: PayloadAction<string>) => {
      state.pendingReceipts = state.pendingReceipts.filter(receipt => receipt !== payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(accountCleared, () => initialState);
  },
});

export const { entitlementReceived, receiptsQueued, receiptSettled } = entitlementSlice.actions;
