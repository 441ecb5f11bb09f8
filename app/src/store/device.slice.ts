import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

export const deviceSchema = z.object({
  installId: z.string(),
  pushToken: z.string().nullable(),
  /** The registration that the server last answered, as JSON. Null from the moment another is sent, since its answer may get lost. */
  answered: z.string().nullable(),
  refusal: z.string().nullable(),
  registeredCodes: z.array(z.string()),
  lastSyncAt: z.string().nullable(),
});
type Device = z.infer<typeof deviceSchema>;

const slice = createSlice({
  name: 'device',
  initialState: (): Device => ({
    installId: randomUUID(),
    pushToken: null,
    answered: null,
    refusal: null,
    registeredCodes: [],
    lastSyncAt: null,
  }),
  reducers: { deviceChanged: (state, { payload }: PayloadAction<Partial<Device>>) => void Object.assign(state, payload) },
});
export const deviceReducer = slice.reducer;
export const { deviceChanged } = slice.actions;
