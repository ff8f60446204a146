import { contractionsCollection, contractionsSlice } from './contractionsSlice';
import { kickAdviceCollection, kickAdviceSlice } from './kickAdviceSlice';
import { kickSessionsCollection, kickSessionsSlice } from './kickSessionsSlice';
import { runningKickSessionCollection, runningKickSessionSlice } from './runningKickSessionSlice';
import { weightEntriesCollection, weightEntriesSlice } from './weightEntriesSlice';

export const trackReducers = {
  kickSessions: kickSessionsSlice.reducer,
  runningKickSession: runningKickSessionSlice.reducer,
  kickAdvice: kickAdviceSlice.reducer,
  weightEntries: weightEntriesSlice.reducer,
  contractions: contractionsSlice.reducer,
};

export const trackCollections = {
  kickSessions: kickSessionsCollection,
  runningKickSession: runningKickSessionCollection,
  kickAdvice: kickAdviceCollection,
  weightEntries: weightEntriesCollection,
  contractions: contractionsCollection,
};
