import { downloadFile as startDownload, stopDownload } from '@dr.pogodin/react-native-fs';

import { downloadFile } from './photoTransport';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(() => ({
    jobId: 7,
    promise: Promise.resolve({ statusCode: 410, body: '{"code":"photo_deleted"}' }),
  })),
  stopDownload: jest.fn(),
}));

const REQUEST = {
  url: 'https://photos.example.com/photos/i/a',
  headers: { Authorization: 'Bearer CODE' },
  fileUri: 'file:///a.partial',
  onProgress: jest.fn(),
};

it('downloads without the system cache, and returns the status and error body', async () => {
  const response = await downloadFile({ ...REQUEST, signal: new AbortController().signal });

  expect(startDownload).toHaveBeenCalledWith({
    fromUrl: REQUEST.url,
    toFile: REQUEST.fileUri,
    headers: REQUEST.headers,
    cacheable: false,
    connectionTimeout: 30_000,
    readTimeout: 30_000,
    progress: REQUEST.onProgress,
    progressInterval: 1_000,
  });
  expect(response).toEqual({ status: 410, errorBody: '{"code":"photo_deleted"}' });
});

it('stops the native job when the signal aborts', () => {
  const controller = new AbortController();
  void downloadFile({ ...REQUEST, signal: controller.signal });

  controller.abort();

  expect(stopDownload).toHaveBeenCalledWith(7);
});
