import { Platform } from 'react-native';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';

import type { FakeFileSystem } from '../../test/fakes/createFakeFileSystem';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCamera: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/fakes/createFakeFileSystem').createFakeFileSystem(),
);
const { files } = jest.requireMock<FakeFileSystem>('@dr.pogodin/react-native-fs');
const openPicker = jest.mocked(ImagePicker.openPicker);

function pickImage(image: Partial<Image>) {
  openPicker.mockResolvedValue({ path: '/tmp/a.jpg', size: 900, ...image } as Image);
  return photoPicker.pick('library');
}

afterEach(() => jest.restoreAllMocks());

it('asks for a re-encoded JPEG of at most 2,560 pixels', async () => {
  await pickImage({});

  expect(openPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({
      forceJpg: true,
      compressImageQuality: 0.8,
      compressImageMaxWidth: 2_560,
      compressImageMaxHeight: 2_560,
    }),
  );
});

it.each(['/tmp/a.jpg', 'file:///tmp/a.jpg'])(
  'gives a URI and no EXIF for path %s',
  async (path) => {
    expect(await pickImage({ path, exif: { Latitude: 51.5 } })).toEqual({
      status: 'picked',
      photo: { uri: 'file:///tmp/a.jpg', sizeBytes: 900, takenAt: null },
    });
  },
);

it.each([
  [{ creationDate: String(new Date(2026, 11, 24, 23, 30).getTime() / 1_000) }, '2026-12-24'],
  [{ exif: { DateTimeDigitized: '2026:12:24 23:30:00', DateTime: '2027:01:02' } }, '2026-12-24'],
  [{ exif: { DateTime: '2027:01:02 08:00:00' } }, '2027-01-02'],
  [{ exif: { DateTime: '0000:00:00 00:00:00' } }, null],
])('reads the date of %j as %s', async (image, takenAt) => {
  expect(await pickImage(image)).toMatchObject({ photo: { takenAt } });
});

it.each([
  ['E_PICKER_CANCELLED', { status: 'cancelled' }],
  ['E_NO_CAMERA_PERMISSION', { status: 'failed', error: 'cameraDenied' }],
  ['E_NO_LIBRARY_PERMISSION', { status: 'failed', error: 'libraryDenied' }],
  ['E_CAMERA_IS_NOT_AVAILABLE', { status: 'failed', error: 'cameraUnavailable' }],
  ['E_NO_IMAGE_DATA_FOUND', { status: 'failed', error: 'unreadable' }],
])('reports the rejection %s', async (code, expected) => {
  jest.mocked(ImagePicker.openCamera).mockRejectedValue({ code });

  expect(await photoPicker.pick('camera')).toEqual(expected);
});

it.each([
  ['ios', ['/tmp/react-native-image-crop-picker/a.jpg']],
  [
    'android',
    [
      '/caches/react-native-image-crop-picker/a.jpg',
      '/external/files/Pictures/a.jpg',
      '/external/caches/temp/a.jpg',
    ],
  ],
] as const)("removes the picker's files on %s, and no others", async (platform, paths) => {
  jest.replaceProperty(Platform, 'OS', platform);
  [...paths, '/documents/photos/a.jpg'].forEach((path) => files.set(path, 'jpeg'));

  await photoPicker.removeTemporaryFiles();

  expect([...files.keys()]).toEqual(['/documents/photos/a.jpg']);
});
