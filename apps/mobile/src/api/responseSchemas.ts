/** Responses are stored in the diary, where one malformed field would invalidate the whole value. */
import type { components } from '@tenmoons/contracts';
import { z } from 'zod';

import { calendarDateSchema } from '../domain/calendarDate';

type SchemaOf<Name extends keyof components['schemas']> = z.ZodType<components['schemas'][Name]>;

export const uploadResultSchema: SchemaOf<'UploadResult'> = z.object({ remoteId: z.string() });

export const currentInstallSchema: SchemaOf<'CurrentInstall'> = z.object({ installId: z.guid() });

export const photoListSchema: SchemaOf<'PhotoList'> = z.object({
  photos: z.array(
    z.object({
      // It becomes a file name.
      remoteId: z.guid(),
      caption: z.string().nullable(),
      takenAt: calendarDateSchema.nullable(),
      sizeBytes: z.number(),
    }),
  ),
});
