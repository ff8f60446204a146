import { exerciseSafetyCollection, exerciseSafetySlice } from './exerciseSafetySlice';
import { exerciseSessionsCollection, exerciseSessionsSlice } from './exerciseSessionsSlice';

export const exerciseReducers = {
  exerciseSessions: exerciseSessionsSlice.reducer,
  exerciseSafety: exerciseSafetySlice.reducer,
};

export const exerciseCollections = {
  exerciseSessions: exerciseSessionsCollection,
  exerciseSafety: exerciseSafetyCollection,
};
