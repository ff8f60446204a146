import { type Contraction, isDoubleTap } from '../../domain/contraction';
import type { AppThunk } from '../types';
import { contractionStarted, contractionStopped } from './contractionsSlice';
import { selectRunningContraction } from './historySelectors';

/** Returns the contraction that it started or stopped, or null for an ignored double tap. */
export function toggleContractionTimer(): AppThunk<Contraction | null> {
  return (dispatch, getState) => {
    const runningContraction = selectRunningContraction(getState());
    if (getState().contractions.some((contraction) => isDoubleTap(contraction, Date.now()))) {
      return null;
    }
    return runningContraction
      ? { ...runningContraction, endedAt: dispatch(contractionStopped()).payload }
      : dispatch(contractionStarted()).payload;
  };
}
