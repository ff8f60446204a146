import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type KickSession, kickSessionSchema } from '../../domain/kickSession';
import { i18n } from '../../i18n';
import { type Collection, mergeById } from '../persistence/collection';
import { kickSessionClosed, kickSessionReopened } from './trackActions';

/** Closed sessions, in no particular order. */
const initialState: KickSession[] = [];

export const kickSessionsSlice = createSlice({
  name: 'kickSessions',
  initialState,
  reducers: {
    kickSessionDeleted: (sessions, action: PayloadAction<string>) =>
      sessions.filter(({ id }) => id !== action.payload),
    kickSessionRestored(sessions, action: PayloadAction<KickSession>) {
      sessions.push(action.payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(kickSessionClosed, (sessions, action) => {
        sessions.push(action.payload.session);
      })
      .addCase(kickSessionReopened, (sessions, action) =>
        sessions.filter(({ id }) => id !== action.payload.id),
      );
  },
});

export const { kickSessionDeleted, kickSessionRestored } = kickSessionsSlice.actions;

export const kickSessionsCollection: Collection<KickSession[]> = {
  version: 1,
  schema: z.array(kickSessionSchema),
  getLabel: () => i18n.t('track.storage.kickSessions'),
  merge: mergeById,
};
