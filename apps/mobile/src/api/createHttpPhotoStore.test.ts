import { IDENTITY } from '../../test/photoBuilders';
import { createHttpPhotoStore } from './createHttpPhotoStore';

const UPLOAD = {
  photoId: 'a',
  fileUri: 'file:///a.jpg',
  caption: 'Größer 👣',
  takenAt: '2027-01-10',
};
const DOWNLOAD = { remoteId: 'a', fileUri: 'file:///a.partial', onProgress: jest.fn() };
const PHOTO_URL = `https://photos.example.com/photos/${IDENTITY.installId}/a`;
const { signal } = new AbortController();

function createStore(status: number, body: string) {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(body, { status }));
  const downloadFile = jest.fn(async () => ({ status, errorBody: body }));
  const photoStore = createHttpPhotoStore({
    baseUrl: 'https://photos.example.com/',
    createFilePart: async (fileUri) => new Blob([`content of ${fileUri}`]),
    downloadFile,
  });
  return { photoStore, downloadFile, getRequest: () => fetchSpy.mock.calls[0]![0] as Request };
}

afterEach(() => jest.restoreAllMocks());

it('uploads the file, caption and date with the recovery code as the bearer token', async () => {
  const { photoStore, getRequest } = createStore(200, '{"remoteId":"a"}');

  expect(await photoStore.upload(IDENTITY, UPLOAD, signal)).toBe('a');

  expect(getRequest()).toMatchObject({ method: 'PUT', url: PHOTO_URL });
  expect(getRequest().headers.get('Authorization')).toBe(`Bearer ${IDENTITY.recoveryCode}`);
  const form = await getRequest().formData();
  expect([form.get('caption'), form.get('takenAt')]).toEqual(['Größer 👣', '2027-01-10']);
  expect(await (form.get('file') as Blob).text()).toBe('content of file:///a.jpg');
});

it.each([
  [413, '<html>Request Entity Too Large</html>', 'tooLarge'],
  [413, '{"code":"quota_exceeded"}', 'quotaExceeded'],
  [410, '{"code":"install_deleted"}', 'installDeleted'],
  [410, '{"code":"photo_deleted"}', 'photoDeleted'],
  [410, 'Gone', 'refused'],
  [415, '{"code":"invalid_jpeg"}', 'invalidImage'],
  [401, '', 'unauthorized'],
  [422, 'null', 'refused'],
  [503, '<html>Service Unavailable</html>', 'unavailable'],
  [507, '{"code":"storage_full"}', 'unavailable'],
])('rejects status %i with body %j as %s', async (status, body, reason) => {
  const { photoStore } = createStore(status, body);

  await expect(photoStore.upload(IDENTITY, UPLOAD, signal)).rejects.toMatchObject({ reason });
  await expect(photoStore.download(IDENTITY, DOWNLOAD, signal)).rejects.toMatchObject({ reason });
});

it("does not take a captive portal's page for a successful upload", async () => {
  const { photoStore } = createStore(200, '<html>Sign in to the Wi-Fi</html>');

  await expect(photoStore.upload(IDENTITY, UPLOAD, signal)).rejects.toThrow('JSON');
});

it("does not take a captive portal's page for a successful delete", async () => {
  const { photoStore } = createStore(200, '<html>Sign in to the Wi-Fi</html>');

  await expect(photoStore.removeAll(IDENTITY, signal)).rejects.toThrow('JSON');
});

it('rejects a success response without the expected fields', async () => {
  const { photoStore } = createStore(200, '{}');

  await expect(photoStore.upload(IDENTITY, UPLOAD, signal)).rejects.toThrow('remoteId');
});

it('downloads through the given function', async () => {
  const { photoStore, downloadFile } = createStore(200, '');

  await photoStore.download(IDENTITY, DOWNLOAD, signal);

  expect(downloadFile).toHaveBeenCalledWith({
    url: PHOTO_URL,
    headers: { Authorization: `Bearer ${IDENTITY.recoveryCode}` },
    fileUri: DOWNLOAD.fileUri,
    signal,
    onProgress: DOWNLOAD.onProgress,
  });
});
