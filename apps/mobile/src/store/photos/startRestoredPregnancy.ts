import { toPregnancyDates } from '../../domain/pregnancyDates';
import type { RestoredPregnancy } from '../../domain/restoredPregnancy';
import { endPregnancy, pregnancyStarted, selectCurrentPregnancy } from '../pregnanciesSlice';
import type { AppThunk } from '../types';

/** Does nothing if the user finished onboarding while the restore was running. */
export function startRestoredPregnancy({ dueDate, status }: RestoredPregnancy): AppThunk {
  return (dispatch, getState) => {
    if (selectCurrentPregnancy(getState()) !== null) {
      return;
    }
    const measurements = { prePregnancyWeightKg: null, heightCm: null };
    dispatch(pregnancyStarted({ ...toPregnancyDates('due', dueDate), ...measurements }));
    if (status === 'ended') {
      dispatch(endPregnancy('unspecified'));
    }
  };
}
