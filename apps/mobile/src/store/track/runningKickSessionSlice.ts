import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type KickSession, kickSessionSchema } from '../../domain/kickSession';
import { i18n } from '../../i18n';
import type { Collection } from '../persistence/collection';
import type { RootState } from '../rootReducer';
import { kickSessionClosed, kickSessionReopened } from './trackActions';

/** Stored apart from the history, so that a kick rewrites only this session. */
export const runningKickSessionSlice = createSlice({
  name: 'runningKickSession',
  initialState: null as KickSession | null,
  reducers: {
    runningKickSessionChanged: (_session, action: PayloadAction<KickSession>) => action.payload,
  },
  extraReducers: (builder) => {
    builder
      .addCase(kickSessionClosed, () => null)
      .addCase(kickSessionReopened, (_session, action) => action.payload);
  },
});

export const { runningKickSessionChanged } = runningKickSessionSlice.actions;

export const runningKickSessionCollection: Collection<KickSession | null> = {
  version: 1,
  schema: kickSessionSchema.nullable(),
  getLabel: () => i18n.t('track.storage.runningKickSession'),
  merge: (storedSession, currentSession) => currentSession ?? storedSession,
};

export function selectRunningKickSession(state: RootState): KickSession | null {
  return state.runningKickSession;
}
