import { levelSchema } from '@disaster-warning/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { deletePlace, placeSaved } from './places.slice';

const MAX_ENTRIES = 500;

export const notifiedSchema = z.object({
  warningId: z.string(),
  updatedAt: z.string(),
  level: levelSchema,
  /** A place's id, "current" for an entry alert, or "push" for a push that matched no place. */
  locationKey: z.string(),
  notifiedAt: z.string(),
});
type Entry = z.infer<typeof notifiedSchema>;

const without = (log: Entry[], key: string) => log.filter(({ locationKey }) => locationKey !== key);

const slice = createSlice({
  name: 'notified',
  initialState: [] as Entry[],
  reducers: { logNotified: (log, { payload }: PayloadAction<Entry>) => [...log, payload].slice(-MAX_ENTRIES) },
  extraReducers: (builder) =>
    builder
      .addCase(deletePlace, (log, { payload: id }) => without(log, id))
      .addCase(placeSaved, (log, { payload }) => (payload.hasNewCode ? without(log, payload.place.id) : log)),
});
export const notifiedReducer = slice.reducer;
export const { logNotified } = slice.actions;
