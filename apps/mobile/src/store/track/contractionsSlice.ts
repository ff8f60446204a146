import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type Timestamp, toTimestamp } from '../../domain/calendarDate';
import {
  type Contraction,
  contractionSchema,
  filterEnded,
  isRunning,
} from '../../domain/contraction';
import { i18n } from '../../i18n';
import { type Collection, mergeById } from '../persistence/collection';
import { isPregnancyEndAction } from './trackActions';

/** In no particular order. The running contraction has a null `endedAt`. */
const initialState: Contraction[] = [];

export const contractionsSlice = createSlice({
  name: 'contractions',
  initialState,
  reducers: {
    contractionStarted: {
      prepare: () => ({
        payload: { id: nanoid(), startedAt: toTimestamp(Date.now()), endedAt: null },
      }),
      reducer: (contractions, action: PayloadAction<Contraction>) =>
        addContraction(contractions, action.payload),
    },
    contractionStopped: {
      prepare: () => ({ payload: toTimestamp(Date.now()) }),
      reducer(contractions, action: PayloadAction<Timestamp>) {
        const runningContraction = contractions.find(isRunning);
        if (runningContraction) {
          runningContraction.endedAt = action.payload;
        }
      },
    },
    contractionDeleted: (contractions, action: PayloadAction<string>) =>
      contractions.filter(({ id }) => id !== action.payload),
    contractionRestored: (contractions, action: PayloadAction<Contraction>) =>
      addContraction(contractions, action.payload),
  },
  extraReducers: (builder) => {
    // A running contraction has no duration yet, and the end of tracking is not its end.
    builder.addMatcher(isPregnancyEndAction, (contractions) => filterEnded(contractions));
  },
});

export const { contractionStarted, contractionStopped, contractionDeleted, contractionRestored } =
  contractionsSlice.actions;

export const contractionsCollection: Collection<Contraction[]> = {
  version: 1,
  schema: z.array(contractionSchema),
  getLabel: () => i18n.t('track.storage.contractions'),
  merge: mergeById,
};

/** A running `contraction` replaces any other that is running, so that only one runs at a time. */
function addContraction(contractions: Contraction[], contraction: Contraction): Contraction[] {
  return [...(isRunning(contraction) ? filterEnded(contractions) : contractions), contraction];
}
