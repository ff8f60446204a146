import { createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import { type CalendarDate, toCalendarDate } from '../domain/calendarDate';
import type { AppLifecycle } from '../services/device';
import type { RootState } from './rootReducer';

export const currentDateSlice = createSlice({
  name: 'currentDate',
  initialState: (): CalendarDate => toCalendarDate(Date.now()),
  reducers: {
    dateChanged: (_date, action: PayloadAction<CalendarDate>) => action.payload,
  },
});

export function selectCurrentDate(state: RootState): CalendarDate {
  return state.currentDate;
}

/** Updates the date at local midnight, and on foreground because timers stop in the background. */
export function watchCurrentDate(store: Store, lifecycle: AppLifecycle): () => void {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function updateDate(): void {
    store.dispatch(currentDateSlice.actions.dateChanged(toCalendarDate(Date.now())));
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(updateDate, startOfTomorrow().getTime() - Date.now());
  }

  updateDate();
  const unsubscribe = lifecycle.subscribe(updateDate);
  return () => {
    clearTimeout(midnightTimer);
    unsubscribe();
  };
}
