import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from '../domain/calendarDate';
import { UNIT_SYSTEMS, type UnitSystem } from '../domain/measurements';
import { i18n } from '../i18n';
import type { Collection } from './persistence/collection';
import type { RootState } from './rootReducer';

const preferencesSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  /** As the user typed it. */
  maternityUnitPhone: z.string().nullable(),
  postTermPromptDismissedOn: calendarDateSchema.nullable(),
});
type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {
  unitSystem: 'metric',
  maternityUnitPhone: null,
  postTermPromptDismissedOn: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(preferences, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(preferences, action.payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export const preferencesCollection: Collection<Preferences> = {
  version: 1,
  schema: preferencesSchema,
  getLabel: () => i18n.t('common.storage.preferences'),
};

export function selectUnitSystem(state: RootState): UnitSystem {
  return state.preferences.unitSystem;
}

export function selectMaternityUnitPhone(state: RootState): string | null {
  return state.preferences.maternityUnitPhone;
}

export function selectPostTermPromptDismissedOn(state: RootState): CalendarDate | null {
  return state.preferences.postTermPromptDismissedOn;
}
