import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Entitlement } from '../../api/generated';
import { vEntitlement } from '../../api/generated/valibot.gen';
import { accountCleared } from '../actions';

export const EntitlementStateSchema = v.object({ lastKnown: v.nullable(vEntitlement) });

const initialState: v.InferOutput<typeof EntitlementStateSchema> = { lastKnown: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementReceived: (state, { payload }: PayloadAction<Entitlement>) => {
      state.lastKnown = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(accountCleared, () => initialState);
  },
});

export const { entitlementReceived } = entitlementSlice.actions;
