import { downloadFile as startDownload, stopDownload } from '@dr.pogodin/react-native-fs';

import type { DownloadRequest, DownloadResponse } from '../api/createHttpPhotoStore';
import { REQUEST_TIMEOUT_MS } from '../services/photoStore';

const PROGRESS_INTERVAL_MS = 1_000;

/** React Native's `FormData` takes this description in place of a `Blob`, and streams the file. */
export async function createFilePart(fileUri: string): Promise<Blob> {
  return { uri: fileUri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}

export async function downloadFile(request: DownloadRequest): Promise<DownloadResponse> {
  const { jobId, promise } = startDownload({
    fromUrl: request.url,
    toFile: request.fileUri,
    headers: request.headers,
    cacheable: false,
    // The library's defaults are 5 and 15 seconds.
    connectionTimeout: REQUEST_TIMEOUT_MS,
    readTimeout: REQUEST_TIMEOUT_MS,
    progress: request.onProgress,
    progressInterval: PROGRESS_INTERVAL_MS,
  });
  request.signal.addEventListener('abort', () => stopDownload(jobId));
  const { statusCode, body } = await promise;
  return { status: statusCode, errorBody: body };
}
