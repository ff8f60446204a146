import { createSelector, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  countFinishedThisWeek,
  type ExerciseSession,
  exerciseSessionSchema,
  getLastFinishedTimes,
  type LastFinishedTimes,
} from '../../domain/exerciseSession';
import { i18n } from '../../i18n';
import { selectCurrentDate } from '../currentDateSlice';
import { type Collection, mergeById } from '../persistence/collection';
import type { RootState } from '../rootReducer';

/** In order of creation. */
const initialState: ExerciseSession[] = [];

export const exerciseSessionsSlice = createSlice({
  name: 'exerciseSessions',
  initialState,
  reducers: {
    exerciseSessionEnded: {
      prepare: (session: Omit<ExerciseSession, 'id'>) => ({
        payload: { id: nanoid(), ...session },
      }),
      reducer(sessions, action: PayloadAction<ExerciseSession>) {
        sessions.push(action.payload);
      },
    },
  },
});

export const { exerciseSessionEnded } = exerciseSessionsSlice.actions;

export const exerciseSessionsCollection: Collection<ExerciseSession[]> = {
  version: 1,
  schema: z.array(exerciseSessionSchema),
  getLabel: () => i18n.t('exercise.storage.sessions'),
  merge: mergeById,
};

function selectExerciseSessions(state: RootState): ExerciseSession[] {
  return state.exerciseSessions;
}

export const selectLastFinishedTimes: (state: RootState) => LastFinishedTimes = createSelector(
  [selectExerciseSessions],
  getLastFinishedTimes,
);

export const selectFinishedCountThisWeek: (state: RootState) => number = createSelector(
  [selectExerciseSessions, selectCurrentDate],
  countFinishedThisWeek,
);
