import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { accountCleared } from '../actions';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The home city of offer comparisons. It applies while the profile's city is `profileCityId`. */
const HomeCitySchema = v.object({ cityId: v.string(), profileCityId: v.string() });

export const PreferencesSchema = v.object({
  appearance: v.picklist(APPEARANCES),
  homeCity: v.optional(HomeCitySchema),
});

const initialState: v.InferOutput<typeof PreferencesSchema> = { appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChanged: (state, { payload }: PayloadAction<Appearance>) => {
      state.appearance = payload;
    },
    homeCityChanged: (state, { payload }: PayloadAction<v.InferOutput<typeof HomeCitySchema>>) => {
      state.homeCity = payload;
    },
  },
  // The appearance belongs to the device, and the home city to the account.
  extraReducers: builder => {
    builder.addCase(accountCleared, ({ appearance }) => ({ appearance }));
  },
});

export const { appearanceChanged, homeCityChanged } = preferencesSlice.actions;
