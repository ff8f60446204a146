import { createSelector } from '@reduxjs/toolkit';

import { toCalendarDate } from '../../domain/calendarDate';
import { type Contraction, isRunning } from '../../domain/contraction';
import type { KickSession } from '../../domain/kickSession';
import { filterPregnancyRecords } from '../../domain/pregnancyRecords';
import type { TimeSpan } from '../../domain/timeSpan';
import { toWeightPoints, type WeightPoint } from '../../domain/weightEntry';
import { selectPregnancies, selectPregnancy } from '../pregnanciesSlice';
import type { RootState } from '../rootReducer';

/** Selects one pregnancy's records, newest first. `pregnancyId` defaults to the current one. */
type HistorySelector<Item> = (state: RootState, pregnancyId?: string) => Item[];

function createTimeSpanSelector<Item extends TimeSpan>(
  selectRecords: (state: RootState) => Item[],
): HistorySelector<Item> {
  return createSelector(
    [selectRecords, selectPregnancies, selectPregnancy],
    (records, pregnancies, pregnancy) =>
      filterPregnancyRecords(
        records,
        ({ startedAt }) => toCalendarDate(startedAt),
        pregnancies,
        pregnancy,
      ).sort((first, second) => compareDescending(first.startedAt, second.startedAt)),
  );
}

export const selectKickHistory: HistorySelector<KickSession> = createTimeSpanSelector(
  (state) => state.kickSessions,
);

/** Includes the running contraction. */
export const selectContractions: HistorySelector<Contraction> = createTimeSpanSelector(
  (state) => state.contractions,
);

export function selectRunningContraction(state: RootState): Contraction | null {
  return state.contractions.find(isRunning) ?? null;
}

export const selectWeightPoints: HistorySelector<WeightPoint> = createSelector(
  [(state: RootState) => state.weightEntries, selectPregnancies, selectPregnancy],
  (allEntries, pregnancies, pregnancy) => {
    const entries = filterPregnancyRecords(allEntries, ({ date }) => date, pregnancies, pregnancy);
    entries.sort((first, second) => compareDescending(first.date, second.date));
    return pregnancy ? toWeightPoints(entries, pregnancy.dueDate) : [];
  },
);

/** Compares ISO 8601 strings. `localeCompare` would call the platform's collator for each pair. */
function compareDescending(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}
