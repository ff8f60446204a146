import { addCalendarDays } from '../src/domain/calendarDate';
import type { DeviceIdentity } from '../src/domain/deviceIdentity';
import { createPendingPhoto, createUploadedPhoto, type Photo } from '../src/domain/photo';
import { EMPTY_PHOTO_DIARY, type PhotoDiary } from '../src/store/photos/photoDiaryState';
import { TODAY } from './builders';

export const IDENTITY: DeviceIdentity = {
  installId: '3f2b8c1e-5d47-4a96-8e03-b71c9a64d250',
  recoveryCode: '7K4M0B1DXW3E55TR92QX',
};

export const OTHER_IDENTITY: DeviceIdentity = {
  installId: '9a61e7d4-20cb-4f58-b3a7-5c8e1f0d6b92',
  recoveryCode: 'H8ZC3N6VPQ2A7YFG41SJ',
};

/** The content that the fakes give the file of `photoId`. */
export function getFileContent(photoId: string) {
  return `jpeg of ${photoId}`;
}

function buildDetails(id: string) {
  return { id, caption: null, takenAt: TODAY, sizeBytes: getFileContent(id).length };
}

export function buildPendingPhoto(id: string, overrides: Partial<Photo> = {}): Photo {
  return { ...createPendingPhoto(buildDetails(id)), ...overrides };
}

export function buildUploadedPhoto(id: string, overrides: Partial<Photo> = {}): Photo {
  return { ...createUploadedPhoto(buildDetails(id)), ...overrides };
}

export function buildPhotoDiary(photos: Photo[], overrides: Partial<PhotoDiary> = {}): PhotoDiary {
  return {
    ...EMPTY_PHOTO_DIARY,
    identity: IDENTITY,
    isIdentityUsed: photos.some(({ hasUploadStarted }) => hasUploadStarted),
    isRecoveryCodeAcknowledged: true,
    photos,
    ...overrides,
  };
}

/** Returns `photoCount` uploaded photos, spread evenly over the `dayCount` days up to `TODAY`. */
export function buildUploadedDiary(photoCount: number, dayCount = 140): PhotoDiary {
  return buildPhotoDiary(
    Array.from({ length: photoCount }, (_, index) =>
      buildUploadedPhoto(`00000000-0000-4000-8000-${String(index).padStart(12, '0')}`, {
        takenAt: addCalendarDays(
          TODAY,
          Math.ceil(((index + 1) * dayCount) / photoCount) - dayCount,
        ),
      }),
    ),
  );
}
