import { v4 as createUuid } from 'uuid';

import { createPendingPhoto, type PhotoDetails } from '../../domain/photo';
import { saveStoredData } from '../persistence/storageThunks';
import type { AppThunk } from '../types';
import { photoAdded, photoDeleted, retryRequested } from './photoDiarySlice';
import { selectPhotos } from './photoSelectors';

/** Copies the file at `uri` into the diary, and resolves to its id. Rejects if the copy fails. */
export function addPhoto(
  uri: string,
  details: Omit<PhotoDetails, 'id'>,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const id = createUuid();
    await services.photoFiles.saveCopy(id, uri);
    dispatch(photoAdded(createPendingPhoto({ ...details, id })));
    return id;
  };
}

/** The file goes first, so that no interruption leaves a file that the user cannot see and delete. */
export function deletePhoto(photoId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.photoFiles.remove(photoId);
    dispatch(photoDeleted(photoId));
  };
}

/** Retries the failed photo `photoId`, or every failed photo when that is undefined. */
export function retryFailedPhotos(photoId?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const photos = selectPhotos(getState()).filter(
      ({ id, uploadState }) => uploadState === 'failed' && (photoId ?? id) === id,
    );
    const deletedPhotos = photos.filter(({ failureReason }) => failureReason === 'photoDeleted');
    dispatch(retryRequested(photos.map(({ id }) => id)));

    // The server refuses a deleted id permanently, so such a photo is added again with a new one.
    for (const { id, caption, takenAt, sizeBytes } of deletedPhotos) {
      await dispatch(addPhoto(services.photoFiles.getUri(id), { caption, takenAt, sizeBytes }));
      if (await dispatch(saveStoredData())) {
        await dispatch(deletePhoto(id));
      }
    }
  };
}
