import type { FakeFileSystem } from '../../test/fakes/createFakeFileSystem';
import { photoFiles } from './photoFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/fakes/createFakeFileSystem').createFakeFileSystem(),
);
const { files, directories } = jest.requireMock<FakeFileSystem>('@dr.pogodin/react-native-fs');

const createDownload = (content: string) => async (uri: string) => {
  files.set(uri.replace('file://', ''), content);
};

beforeEach(() => {
  files.clear();
  directories.clear();
});

it('lists nothing before the first photo', async () => {
  expect(await photoFiles.listIds()).toEqual([]);
});

it('copies a picked file into the photos directory', async () => {
  files.set('/tmp/picked.jpg', 'jpeg');

  await photoFiles.saveCopy('a', 'file:///tmp/picked.jpg');

  expect(photoFiles.getUri('a')).toBe('file:///documents/photos/a.jpg');
  expect(files.get('/documents/photos/a.jpg')).toBe('jpeg');
  expect(await photoFiles.exists('a')).toBe(true);
});

it("reads a file's size and modification time", async () => {
  await photoFiles.saveDownload('a', 4, createDownload('jpeg'));

  expect(await photoFiles.readMetadata('a')).toEqual({ sizeBytes: 4, modifiedAtMs: 1_000 });
});

it('lists a download only once it is whole', async () => {
  let idsDuringDownload;
  await photoFiles.saveDownload('a', 4, async (uri) => {
    await createDownload('jpeg')(uri);
    idsDuringDownload = await photoFiles.listIds();
  });

  expect(idsDuringDownload).toEqual([]);
  expect(await photoFiles.listIds()).toEqual(['a']);
});

it('discards a download of the wrong size', async () => {
  await expect(photoFiles.saveDownload('a', 4, createDownload('jp'))).rejects.toThrow('2 of 4');

  expect(files.size).toBe(0);
});

it('replaces an existing file with a download', async () => {
  await photoFiles.saveDownload('a', 3, createDownload('old'));

  await photoFiles.saveDownload('a', 3, createDownload('new'));

  expect([...files.values()]).toEqual(['new']);
});

it('shares a copy in the cache directory', async () => {
  await photoFiles.saveDownload('a', 4, createDownload('jpeg'));
  await photoFiles.copyForSharing('a');

  expect(await photoFiles.copyForSharing('a')).toBe('file:///caches/shared-photo/photo.jpg');
  expect(files.get('/caches/shared-photo/photo.jpg')).toBe('jpeg');
});

it.each([
  ['remove', () => photoFiles.remove('a')],
  ['removeAll', () => photoFiles.removeAll()],
])('%s deletes the file and its shared copy, and can be repeated', async (_name, removeFiles) => {
  await photoFiles.saveDownload('a', 4, createDownload('jpeg'));
  await photoFiles.copyForSharing('a');

  await removeFiles();
  await removeFiles();

  expect(files.size).toBe(0);
});
