import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { User } from '../../api/generated';
import { vUser } from '../../api/generated/valibot.gen';
import { accountCleared, pageReceived, pushAcknowledged, syncReset } from '../actions';

export const AccountSchema = v.object({
  /** The owner of the records on this device. */
  user: vUser,
  /** The last revision pulled; null until the first pull completes. */
  cursor: v.nullable(v.number()),
  /** Server time minus device time, which makes `updatedAt` comparable between devices. */
  clockOffsetMs: v.number(),
});
export type Account = v.InferOutput<typeof AccountSchema>;

export const accountSlice = createSlice({
  name: 'account',
  initialState: null as Account | null,
  reducers: {
    signedIn: (state, { payload }: PayloadAction<Omit<Account, 'cursor'>>) => ({
      ...payload,
      cursor: state?.cursor ?? null,
    }),
    userReceived: (state, { payload }: PayloadAction<User>) => state && { ...state, user: payload },
  },
  extraReducers: builder => {
    builder
      .addCase(accountCleared, () => null)
      .addCase(syncReset, state => state && { ...state, cursor: state.cursor === null ? null : 0 })
      .addCase(
        pushAcknowledged,
        (state, { payload }) => state && { ...state, clockOffsetMs: payload.clockOffsetMs },
      )
      .addCase(pageReceived, (state, { payload: { cursor, hasMore, clockOffsetMs } }) => {
        const isFirstPullIncomplete = state?.cursor === null && hasMore;
        return state && { ...state, clockOffsetMs, cursor: isFirstPullIncomplete ? null : cursor };
      });
  },
});

export const { signedIn, userReceived } = accountSlice.actions;
