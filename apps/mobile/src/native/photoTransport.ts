import { downloadFile as startDownload, stopDownload } from '@dr.pogodin/react-native-fs';

import type { DownloadRequest, DownloadResponse } from '../api/createHttpPhotoStore';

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
  });
  request.signal.addEventListener('abort', () => stopDownload(jobId));
  const { statusCode, body } = await promise;
  return { status: statusCode, errorBody: body };
}
