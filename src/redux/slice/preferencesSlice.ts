import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const PreferencesSchema = v.object({ appearance: v.picklist(APPEARANCES) });

const initialState: v.InferOutput<typeof PreferencesSchema> = { appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChanged: (state, { payload }: PayloadAction<Appearance>) => {
      state.appearance = payload;
    },
  },
});

export const { appearanceChanged } = preferencesSlice.actions;
