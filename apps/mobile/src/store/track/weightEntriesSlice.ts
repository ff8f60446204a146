import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type WeightEntry, weightEntrySchema } from '../../domain/weightEntry';
import { i18n } from '../../i18n';
import { type Collection, mergeById } from '../persistence/collection';

/** In no particular order. */
const initialState: WeightEntry[] = [];

export const weightEntriesSlice = createSlice({
  name: 'weightEntries',
  initialState,
  reducers: {
    /** Replaces the entry with the same id, and any other entry on the same date. */
    weightEntrySaved(entries, action: PayloadAction<WeightEntry>) {
      const { id, date, weightKg } = action.payload;
      const otherEntries = entries.filter((entry) => entry.id !== id && entry.date !== date);
      return [...otherEntries, { id, date, weightKg }];
    },
    weightEntryDeleted: (entries, action: PayloadAction<string>) =>
      entries.filter(({ id }) => id !== action.payload),
  },
});

export const { weightEntrySaved, weightEntryDeleted } = weightEntriesSlice.actions;

export const weightEntriesCollection: Collection<WeightEntry[]> = {
  version: 1,
  schema: z.array(weightEntrySchema),
  getLabel: () => i18n.t('track.storage.weightEntries'),
  merge: mergeById,
};
