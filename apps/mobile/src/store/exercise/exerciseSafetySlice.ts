import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { i18n } from '../../i18n';
import type { Collection } from '../persistence/collection';
import type { RootState } from '../rootReducer';

const exerciseSafetySchema = z.object({ isNoteConfirmed: z.boolean() });
type ExerciseSafety = z.infer<typeof exerciseSafetySchema>;

const initialState: ExerciseSafety = { isNoteConfirmed: false };

export const exerciseSafetySlice = createSlice({
  name: 'exerciseSafety',
  initialState,
  reducers: {
    safetyNoteConfirmed(safety) {
      safety.isNoteConfirmed = true;
    },
  },
});

export const { safetyNoteConfirmed } = exerciseSafetySlice.actions;

export const exerciseSafetyCollection: Collection<ExerciseSafety> = {
  version: 1,
  schema: exerciseSafetySchema,
  getLabel: () => i18n.t('exercise.storage.safety'),
};

export function selectIsSafetyNoteConfirmed(state: RootState): boolean {
  return state.exerciseSafety.isNoteConfirmed;
}
