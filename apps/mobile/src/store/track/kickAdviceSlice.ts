import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { i18n } from '../../i18n';
import type { Collection } from '../persistence/collection';
import { pregnancyStarted } from '../pregnanciesSlice';
import type { RootState } from '../rootReducer';
import { isPregnancyEndAction, kickSessionClosed } from './trackActions';

const kickAdviceSchema = z.object({ kickCount: z.int().nonnegative() });
type KickAdvice = z.infer<typeof kickAdviceSchema>;

/** The advice to call after a session timed out, until the user acknowledges it. */
export const kickAdviceSlice = createSlice({
  name: 'kickAdvice',
  initialState: null as KickAdvice | null,
  reducers: { kickAdviceAcknowledged: () => null },
  extraReducers: (builder) => {
    builder
      .addCase(kickSessionClosed, (advice, { payload }) =>
        payload.hasTimedOut ? { kickCount: payload.session.count } : advice,
      )
      .addCase(pregnancyStarted, () => null)
      .addMatcher(isPregnancyEndAction, () => null);
  },
});

export const { kickAdviceAcknowledged } = kickAdviceSlice.actions;

export const kickAdviceCollection: Collection<KickAdvice | null> = {
  version: 1,
  schema: kickAdviceSchema.nullable(),
  getLabel: () => i18n.t('track.storage.kickAdvice'),
  merge: (storedAdvice, currentAdvice) => currentAdvice ?? storedAdvice,
};

export function selectKickAdvice(state: RootState): KickAdvice | null {
  return state.kickAdvice;
}
