import type { DownloadRequest, DownloadResponse } from '../../src/api/createHttpPhotoStore';
import type { PhotoFiles } from '../../src/services/photoServices';

/** Cache Storage holds the files across reloads, each under the path `/<photoId>`. */
const CACHE_NAME = 'photos';

/** Object URLs by photo id. `listIds`, which the app calls at launch, fills it. */
const objectUrls = new Map<string, string>();
const temporaryFiles = new Map<string, Blob>();

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function writeFile(photoId: string, blob: Blob): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(`/${photoId}`, new Response(blob));
  objectUrls.set(photoId, URL.createObjectURL(blob));
}

function getUri(photoId: string): string {
  return objectUrls.get(photoId) ?? '';
}

export const browserPhotoFiles: PhotoFiles = {
  getUri,

  async listIds() {
    const cache = await caches.open(CACHE_NAME);
    const photoIds = (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
    const unopenedIds = photoIds.filter((photoId) => !objectUrls.has(photoId));
    await Promise.all(
      unopenedIds.map(async (photoId) => {
        const response = await cache.match(`/${photoId}`);
        if (response) {
          objectUrls.set(photoId, URL.createObjectURL(await response.blob()));
        }
      }),
    );
    return photoIds;
  },

  exists: async (photoId) => objectUrls.has(photoId),

  // Cache Storage records no modification time.
  readMetadata: async (photoId) => ({
    sizeBytes: (await readBlob(getUri(photoId))).size,
    modifiedAtMs: Date.now(),
  }),

  saveCopy: async (photoId, sourceUri) => writeFile(photoId, await readBlob(sourceUri)),

  async saveDownload(photoId, sizeBytes, download) {
    await download(photoId);
    const blob = temporaryFiles.get(photoId);
    temporaryFiles.delete(photoId);
    if (blob?.size !== sizeBytes) {
      throw new Error(`The download of photo ${photoId} has ${blob?.size} of ${sizeBytes} bytes.`);
    }
    await writeFile(photoId, blob);
  },

  copyForSharing: async (photoId) => getUri(photoId),

  async remove(photoId) {
    await (await caches.open(CACHE_NAME)).delete(`/${photoId}`);
    objectUrls.delete(photoId);
  },

  async removeAll() {
    await caches.delete(CACHE_NAME);
    objectUrls.clear();
  },
};

export async function downloadFile(request: DownloadRequest): Promise<DownloadResponse> {
  const response = await fetch(request.url, { headers: request.headers, signal: request.signal });
  if (!response.ok) {
    return { status: response.status, errorBody: await response.text() };
  }
  const progressReporter = new TransformStream({
    transform(chunk, controller): void {
      request.onProgress();
      controller.enqueue(chunk);
    },
  });
  const body = response.body?.pipeThrough(progressReporter);
  temporaryFiles.set(request.fileUri, await new Response(body, response).blob());
  return { status: response.status };
}
