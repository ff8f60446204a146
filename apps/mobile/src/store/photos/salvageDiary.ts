import { z } from 'zod';

import { deviceIdentitySchema } from '../../domain/deviceIdentity';
import { photoSchema } from '../../domain/photo';
import { getStorageKey } from '../persistence/storageFormat';
import { selectStorageStatus } from '../persistence/storageStatusSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { diarySalvaged } from './photoDiarySlice';
import { deleteJobSchema, type PhotoDiary } from './photoDiaryState';

/** Returns the schema of a list that drops its invalid items. */
function createLenientList<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null))
    .catch([]);
}

const lenientDiarySchema: z.ZodType<PhotoDiary> = z.object({
  identity: deviceIdentitySchema.nullable().catch(null),
  isIdentityUsed: z.boolean().catch(true),
  isRecoveryCodeAcknowledged: z.boolean().catch(false),
  photos: createLenientList(photoSchema),
  deleteJobs: createLenientList(deleteJobSchema),
  replacedIdentities: createLenientList(deviceIdentitySchema),
  retiredIdentities: createLenientList(deviceIdentitySchema),
});

function selectIsDiaryCorrupt(state: RootState): boolean {
  return selectStorageStatus(state).corruptNames.includes('photoDiary');
}

/** Loads the valid parts of a diary that failed validation. Its key holds it until the first change. */
export function salvageDiary(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (!selectIsDiaryCorrupt(getState())) {
      return;
    }
    const key = getStorageKey('photoDiary');
    try {
      const { [key]: text } = await services.storage.getMany([key]);
      const diary = lenientDiarySchema.parse(JSON.parse(text ?? '').data);
      // False if "Delete all my data" ran during the read.
      if (selectIsDiaryCorrupt(getState())) {
        dispatch(diarySalvaged(diary));
      }
    } catch {
      // The value is not a JSON object. The storage notice already reports the corruption.
    }
  };
}
