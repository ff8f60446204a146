import { z } from 'zod';

import { deviceIdentitySchema } from '../../domain/deviceIdentity';
import { photoSchema } from '../../domain/photo';
import { retryStateSchema } from '../../domain/retrySchedule';

export const deleteJobSchema = retryStateSchema.extend({
  identity: deviceIdentitySchema,
  /** Null deletes the whole install. */
  photoId: z.string().nullable(),
  /** True from the last failed retry until the next launch. */
  isExhausted: z.boolean(),
});
export type DeleteJob = z.infer<typeof deleteJobSchema>;

/** One stored value, because its parts must change together and a multi-key write is not atomic. */
export const photoDiarySchema = z.object({
  /** Null until the queue has generated one. */
  identity: deviceIdentitySchema.nullable(),
  /** Whether the server may hold photos under `identity`. */
  isIdentityUsed: z.boolean(),
  isRecoveryCodeAcknowledged: z.boolean(),
  /** In order of addition. */
  photos: z.array(photoSchema),
  deleteJobs: z.array(deleteJobSchema),
  /** Identities that a restore replaced. Their installs are deleted once every photo is uploaded. */
  replacedIdentities: z.array(deviceIdentitySchema),
  /** Identities that "Delete all my data" retired, until the user answers the cloud question. */
  retiredIdentities: z.array(deviceIdentitySchema),
});
export type PhotoDiary = z.infer<typeof photoDiarySchema>;

export const EMPTY_PHOTO_DIARY: PhotoDiary = {
  identity: null,
  isIdentityUsed: false,
  isRecoveryCodeAcknowledged: false,
  photos: [],
  deleteJobs: [],
  replacedIdentities: [],
  retiredIdentities: [],
};
