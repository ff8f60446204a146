import { z } from 'zod';

import { calendarDateSchema } from './calendarDate';
import { INITIAL_RETRY_STATE, retryStateSchema } from './retrySchedule';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PIXELS = 2_560;
export const JPEG_QUALITY = 0.8;
export const MAX_CAPTION_LENGTH = 500;

const failureReasonSchema = z.enum([
  'unavailable',
  'tooLarge',
  'quotaExceeded',
  'invalidImage',
  'photoDeleted',
  'installDeleted',
  'unauthorized',
  'refused',
  'fileMissing',
  'downloadFailed',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

/** The file's location derives from `id`, because iOS can move the app's container. */
export const photoSchema = retryStateSchema.extend({
  id: z.string(),
  /** Set while the current install is known to hold the photo. */
  remoteId: z.string().nullable(),
  caption: z.string().nullable(),
  takenAt: calendarDateSchema,
  sizeBytes: z.number(),
  uploadState: z.enum(['pending', 'uploading', 'uploaded', 'failed']),
  failureReason: failureReasonSchema.nullable(),
  /** Once true, the server may hold a copy even if no response arrived. */
  hasUploadStarted: z.boolean(),
});
export type Photo = z.infer<typeof photoSchema>;
export type PhotoDetails = Pick<Photo, 'id' | 'caption' | 'takenAt' | 'sizeBytes'>;

export function createPendingPhoto(details: PhotoDetails): Photo {
  return {
    ...details,
    ...INITIAL_RETRY_STATE,
    remoteId: null,
    uploadState: 'pending',
    failureReason: null,
    hasUploadStarted: false,
  };
}

export function createUploadedPhoto(details: PhotoDetails): Photo {
  return {
    ...createPendingPhoto(details),
    remoteId: details.id,
    uploadState: 'uploaded',
    hasUploadStarted: true,
  };
}

/** Returns one line, or null for a blank `text`. The server refuses NUL, and forms rewrite newlines. */
export function normalizeCaption(text: string): string | null {
  return text.replace(/[\s\0]+/g, ' ').trim() || null;
}

/** Counts code points, as the server does. */
export function countCaptionCharacters(text: string): number {
  return [...(normalizeCaption(text) ?? '')].length;
}
