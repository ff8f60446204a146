import {
  CachesDirectoryPath,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import ImagePicker, { type Image, type PickerErrorCode } from 'react-native-image-crop-picker';

import { type CalendarDate, calendarDateSchema, toCalendarDate } from '../domain/calendarDate';
import { JPEG_QUALITY, MAX_PHOTO_EDGE_PIXELS } from '../domain/photo';
import type { PhotoPicker, PickError } from '../services/photoServices';
import { removePath } from './removePath';

/** A quality below 1 makes Android re-encode, which converts HEIC and drops the GPS tags. */
const PICKER_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageQuality: JPEG_QUALITY,
  compressImageMaxWidth: MAX_PHOTO_EDGE_PIXELS,
  compressImageMaxHeight: MAX_PHOTO_EDGE_PIXELS,
  includeExif: true,
} as const;

const ERRORS_BY_CODE: Partial<Record<PickerErrorCode, PickError>> = {
  E_NO_CAMERA_PERMISSION: 'cameraDenied',
  E_NO_LIBRARY_PERMISSION: 'libraryDenied',
  E_CAMERA_IS_NOT_AVAILABLE: 'cameraUnavailable',
  E_CANNOT_LAUNCH_CAMERA: 'cameraUnavailable',
  E_FAILED_TO_OPEN_CAMERA: 'cameraUnavailable',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'cameraUnavailable',
};

export const photoPicker: PhotoPicker = {
  async pick(source) {
    try {
      const image = await (source === 'camera'
        ? ImagePicker.openCamera(PICKER_OPTIONS)
        : ImagePicker.openPicker(PICKER_OPTIONS));
      // Android's path has the scheme, and iOS's has none.
      const uri = image.path.replace(/^\//, 'file:///');
      return { status: 'picked', photo: { uri, sizeBytes: image.size, takenAt: getDate(image) } };
    } catch (error) {
      const { code } = error as { code: PickerErrorCode };
      return code === 'E_PICKER_CANCELLED'
        ? { status: 'cancelled' }
        : { status: 'failed', error: ERRORS_BY_CODE[code] ?? 'unreadable' };
    }
  },

  async removeTemporaryFiles() {
    await Promise.all(getTemporaryDirectories().map(removePath));
  },
};

/** The library's `clean` leaves Android's originals and re-encoded copies in external storage. */
function getTemporaryDirectories(): string[] {
  return Platform.OS === 'android'
    ? [
        `${CachesDirectoryPath}/react-native-image-crop-picker`,
        `${ExternalDirectoryPath}/Pictures`,
        `${ExternalCachesDirectoryPath}/temp`,
      ]
    : [`${TemporaryDirectoryPath}/react-native-image-crop-picker`];
}

/** iOS gives epoch seconds. Android gives only EXIF text, "yyyy:MM:dd HH:mm:ss" in local time. */
function getDate({ creationDate, exif }: Image): CalendarDate | null {
  if (creationDate) {
    return toCalendarDate(Number(creationDate) * 1_000);
  }
  const exifText: string = exif?.DateTimeDigitized ?? exif?.DateTime ?? '';
  return calendarDateSchema.safeParse(exifText.slice(0, 10).replace(/:/g, '-')).data ?? null;
}
