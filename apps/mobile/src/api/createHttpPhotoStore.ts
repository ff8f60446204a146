import type { paths } from '@tenmoons/contracts';
import createClient from 'openapi-fetch';

import type { PhotoStore } from '../services/photoStore';
import { currentInstallSchema, photoListSchema, uploadResultSchema } from './responseSchemas';
import { toPhotoStoreError } from './toPhotoStoreError';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  signal: AbortSignal;
  onProgress(): void;
}

export interface DownloadResponse {
  status: number;
  /** The response text when `status` is an error. */
  errorBody?: string;
}

interface HttpPhotoStoreOptions {
  baseUrl: string;
  /** Returns what this platform's `FormData` accepts as the file at `fileUri`. */
  createFilePart(fileUri: string): Promise<Blob>;
  /** Writes the body of a successful response to `fileUri`. */
  downloadFile(request: DownloadRequest): Promise<DownloadResponse>;
}

export function createHttpPhotoStore(options: HttpPhotoStoreOptions): PhotoStore {
  const baseUrl = options.baseUrl.replace(/\/$/, '');
  const client = createClient<paths>({ baseUrl });
  client.use({
    async onResponse({ response }) {
      if (!response.ok) {
        throw toPhotoStoreError(response.status, await response.text());
      }
    },
  });

  return {
    async upload({ installId, recoveryCode }, { photoId, fileUri, caption, takenAt }, signal) {
      const form = new FormData();
      form.append('takenAt', takenAt);
      if (caption !== null) {
        form.append('caption', caption);
      }
      form.append('file', await options.createFilePart(fileUri));
      const { data } = await client.PUT('/photos/{installId}/{photoId}', {
        params: { path: { installId, photoId } },
        headers: getHeaders(recoveryCode),
        // The generated type of a binary field is `string`, so the serializer supplies the form.
        body: { file: fileUri },
        bodySerializer: () => form,
        signal,
      });
      return uploadResultSchema.parse(data).remoteId;
    },

    async remove({ installId, recoveryCode }, remoteId, signal) {
      await client.DELETE('/photos/{installId}/{photoId}', {
        params: { path: { installId, photoId: remoteId } },
        headers: getHeaders(recoveryCode),
        signal,
      });
    },

    async removeAll({ installId, recoveryCode }, signal) {
      await client.DELETE('/photos/{installId}', {
        params: { path: { installId } },
        headers: getHeaders(recoveryCode),
        signal,
      });
    },

    async findInstallId(recoveryCode, signal) {
      const { data } = await client.GET('/installs/current', {
        headers: getHeaders(recoveryCode),
        signal,
      });
      return currentInstallSchema.parse(data).installId;
    },

    async list({ installId, recoveryCode }, signal) {
      const { data } = await client.GET('/photos/{installId}', {
        params: { path: { installId } },
        headers: getHeaders(recoveryCode),
        signal,
      });
      return photoListSchema.parse(data).photos;
    },

    async download({ installId, recoveryCode }, { remoteId, fileUri, onProgress }, signal) {
      const { status, errorBody } = await options.downloadFile({
        url: `${baseUrl}/photos/${installId}/${remoteId}`,
        headers: getHeaders(recoveryCode),
        fileUri,
        signal,
        onProgress,
      });
      if (status !== 200) {
        throw toPhotoStoreError(status, errorBody ?? '');
      }
    },
  };
}

function getHeaders(recoveryCode: string): Record<string, string> {
  return { Authorization: `Bearer ${recoveryCode}` };
}
