import { levelSchema, type Level } from '@disaster-warning/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const settingsSchema = z.object({ minLevel: levelSchema, onboardingDone: z.boolean() });

const slice = createSlice({
  name: 'settings',
  initialState: { minLevel: 1, onboardingDone: false } as z.infer<typeof settingsSchema>,
  reducers: {
    setMinLevel: (state, { payload: minLevel }: PayloadAction<Level>) => ({ ...state, minLevel }),
    finishOnboarding: (state) => ({ ...state, onboardingDone: true }),
  },
});
export const settingsReducer = slice.reducer;
export const { setMinLevel, finishOnboarding } = slice.actions;
