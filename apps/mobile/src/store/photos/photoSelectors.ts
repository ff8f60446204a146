import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { DeviceIdentity } from '../../domain/deviceIdentity';
import type { Photo } from '../../domain/photo';
import { type DatedPhoto, groupPhotos, type PhotoGroup } from '../../domain/photoGroups';
import { selectIsCollectionLoaded } from '../persistence/storageStatusSlice';
import { selectPregnancies } from '../pregnanciesSlice';
import type { RootState } from '../rootReducer';
import { getUsedIdentities } from './photoDiaryUpdates';

/** The upload state, or `downloading` for an uploaded photo whose file has not arrived. */
export type PhotoStatus = Photo['uploadState'] | 'downloading';

export function selectIsDiaryLoaded(state: RootState): boolean {
  return selectIsCollectionLoaded(state, 'photoDiary');
}

export function selectPhotos(state: RootState): Photo[] {
  return state.photoDiary.photos;
}

export function selectPhotoCount(state: RootState): number {
  return selectPhotos(state).length;
}

export function selectIdentity(state: RootState): DeviceIdentity | null {
  return state.photoDiary.identity;
}

export function selectRetiredIdentities(state: RootState): DeviceIdentity[] {
  return state.photoDiary.retiredIdentities;
}

export function selectIsOnline(state: RootState): boolean {
  return state.photoQueue.isOnline;
}

export function selectIsIdentityUsed(state: RootState): boolean {
  return state.photoDiary.isIdentityUsed;
}

export function selectMayHaveCloudPhotos(state: RootState): boolean {
  return getUsedIdentities(state.photoDiary).length > 0;
}

export function selectHasDeleteJobs(state: RootState): boolean {
  return state.photoDiary.deleteJobs.length > 0;
}

const selectPhotosById: (state: RootState) => Map<string, Photo> = createSelector(
  [selectPhotos],
  (photos) => new Map(photos.map((photo) => [photo.id, photo])),
);

export function selectPhoto(state: RootState, photoId: string): Photo | undefined {
  return selectPhotosById(state).get(photoId);
}

export function selectHasFile({ photoQueue }: RootState, photoId: string): boolean {
  return photoQueue.hasCheckedFiles && !photoQueue.missingFiles[photoId];
}

export function selectSavedFileCount(state: RootState): number {
  return selectPhotos(state).filter(({ id }) => selectHasFile(state, id)).length;
}

function getStatus(photo: Photo, missingFiles: Record<string, true>): PhotoStatus {
  return photo.uploadState === 'uploaded' && missingFiles[photo.id]
    ? 'downloading'
    : photo.uploadState;
}

export function selectPhotoStatus(state: RootState, photoId: string): PhotoStatus | undefined {
  const photo = selectPhoto(state, photoId);
  return photo && getStatus(photo, state.photoQueue.missingFiles);
}

export const selectStatusCounts: (state: RootState) => Record<PhotoStatus, number> = createSelector(
  [selectPhotos, (state: RootState) => state.photoQueue.missingFiles],
  (photos, missingFiles) => {
    const counts = { pending: 0, uploading: 0, uploaded: 0, downloading: 0, failed: 0 };
    photos.forEach((photo) => (counts[getStatus(photo, missingFiles)] += 1));
    return counts;
  },
);

export const selectBackedUpCount: (state: RootState) => number = createSelector(
  [selectPhotos],
  (photos) => photos.filter(({ uploadState }) => uploadState === 'uploaded').length,
);

export function selectShouldOfferRecoveryCode(state: RootState): boolean {
  return !state.photoDiary.isRecoveryCodeAcknowledged && selectBackedUpCount(state) > 0;
}

function hasSameDates(first: DatedPhoto[], second: DatedPhoto[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ id, takenAt }, index) => id === second[index]?.id && takenAt === second[index].takenAt,
    )
  );
}

/** Keeps its result when only an upload state changes, so that the grid does not render again. */
const selectDatedPhotos: (state: RootState) => DatedPhoto[] = createSelector(
  [selectPhotos],
  (photos) => photos.map(({ id, takenAt }) => ({ id, takenAt })),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: hasSameDates } },
);

export const selectPhotoGroups: (state: RootState) => PhotoGroup[] = createSelector(
  [selectDatedPhotos, selectPregnancies],
  groupPhotos,
);

/** In the order of the grid. */
export const selectOrderedPhotoIds: (state: RootState) => string[] = createSelector(
  [selectPhotoGroups],
  (groups) => groups.flatMap(({ photoIds }) => photoIds),
);
