import { createSelector, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { toCalendarDate, toTimestamp } from '../domain/calendarDate';
import { type Gestation, getGestation } from '../domain/gestation';
import { type EndReason, type Pregnancy, pregnancySchema } from '../domain/pregnancy';
import type { PregnancyDates } from '../domain/pregnancyDates';
import { i18n } from '../i18n';
import { selectCurrentDate } from './currentDateSlice';
import type { Collection } from './persistence/collection';
import type { RootState } from './rootReducer';

type BodyMeasurements = Pick<Pregnancy, 'prePregnancyWeightKg' | 'heightCm'>;
type PregnancyChanges = Partial<Omit<Pregnancy, 'id' | 'createdAt'>>;
type UpdateAction = PayloadAction<PregnancyChanges>;

/** In order of creation. Only the last one, the current pregnancy, can change. */
const initialState: Pregnancy[] = [];

export const pregnanciesSlice = createSlice({
  name: 'pregnancies',
  initialState,
  reducers: {
    pregnancyStarted: {
      prepare: (details: PregnancyDates & BodyMeasurements) => ({
        payload: createPregnancy(details),
      }),
      reducer(pregnancies, action: PayloadAction<Pregnancy>) {
        pregnancies.push(action.payload);
      },
    },
    pregnancyUpdated: {
      prepare: (changes: PregnancyChanges) => ({
        payload: { ...changes, updatedAt: toTimestamp(Date.now()) },
      }),
      reducer(pregnancies, action: UpdateAction) {
        const currentPregnancy = pregnancies.at(-1);
        if (currentPregnancy) {
          Object.assign(currentPregnancy, action.payload);
        }
      },
    },
  },
});

export const { pregnancyStarted, pregnancyUpdated } = pregnanciesSlice.actions;

export function endPregnancy(endReason: EndReason): UpdateAction {
  const endedOn = toCalendarDate(Date.now());
  return pregnancyUpdated({ pregnancyStatus: 'ended', endReason, endedOn });
}

export function resumePregnancy(): UpdateAction {
  return pregnancyUpdated({ pregnancyStatus: 'active', endReason: null, endedOn: null });
}

function createPregnancy(details: PregnancyDates & BodyMeasurements): Pregnancy {
  const createdAt = toTimestamp(Date.now());
  return {
    id: nanoid(),
    ...details,
    pregnancyStatus: 'active',
    endReason: null,
    endedOn: null,
    createdAt,
    updatedAt: createdAt,
  };
}

export const pregnanciesCollection: Collection<Pregnancy[]> = {
  version: 1,
  schema: z.array(pregnancySchema),
  getLabel: () => i18n.t('common.storage.pregnancies'),
};

export function selectPregnancies(state: RootState): Pregnancy[] {
  return state.pregnancies;
}

/** The latest pregnancy, active or ended. Null before onboarding. */
export function selectCurrentPregnancy(state: RootState): Pregnancy | null {
  return state.pregnancies.at(-1) ?? null;
}

/** The pregnancy with `pregnancyId`, or the current one when that is undefined. */
export function selectPregnancy(state: RootState, pregnancyId?: string): Pregnancy | null {
  return pregnancyId === undefined
    ? selectCurrentPregnancy(state)
    : (state.pregnancies.find(({ id }) => id === pregnancyId) ?? null);
}

/** True while the app must show no week, size, countdown, baby or bump. */
export function selectIsAfterLoss(state: RootState): boolean {
  return selectCurrentPregnancy(state)?.endReason === 'loss';
}

/** Today's gestation. Null unless the current pregnancy is active. */
export const selectGestation: (state: RootState) => Gestation | null = createSelector(
  [selectCurrentPregnancy, selectCurrentDate],
  (pregnancy, currentDate) =>
    pregnancy?.pregnancyStatus === 'active' ? getGestation(pregnancy.dueDate, currentDate) : null,
);
