import { feedbackSchema } from '@disaster-warning/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const storedFeedbackSchema = feedbackSchema.extend({
  id: z.string(),
  createdAt: z.string(),
  state: z.enum(['queued', 'sent', 'failed']),
});
export type Feedback = z.infer<typeof storedFeedbackSchema>;

const slice = createSlice({
  name: 'feedback',
  initialState: [] as Feedback[],
  reducers: {
    feedbackChanged: (all, { payload }: PayloadAction<Feedback>) => [
      ...all.filter(({ id, state }) => id !== payload.id && state === 'queued'),
      payload,
    ],
  },
});
export const feedbackReducer = slice.reducer;
export const { feedbackChanged } = slice.actions;
