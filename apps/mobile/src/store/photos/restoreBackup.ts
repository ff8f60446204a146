import type { DeviceIdentity } from '../../domain/deviceIdentity';
import { createUploadedPhoto } from '../../domain/photo';
import { toPregnancyDates } from '../../domain/pregnancyDates';
import type { RestoredPregnancy } from '../../domain/restoredPregnancy';
import { getErrorReason, type RemotePhoto } from '../../services/photoStore';
import { selectCurrentDate } from '../currentDateSlice';
import { endPregnancy, pregnancyStarted, selectCurrentPregnancy } from '../pregnanciesSlice';
import type { AppThunk } from '../types';
import { backupAdopted, filesChecked } from './photoDiarySlice';
import { pauseChanged } from './photoQueueSlice';
import { selectIdentity, selectIsOnline, selectPhotos } from './photoSelectors';
import { requestWithTimeout } from './requestWithTimeout';

export type RestoreError =
  | 'offline'
  | 'diaryUnreadable'
  | 'unknownCode'
  | 'backupDeleted'
  | 'downloadsUnfinished'
  | 'unavailable';

export type RestoreResult = { photoCount: number } | { error: RestoreError };

interface Backup {
  identity: DeviceIdentity;
  photos: RemotePhoto[];
}

/** Adopts the backup of `recoveryCode` and adds its records. The queue then downloads the files. */
export function restoreBackup(recoveryCode: string): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, getState, { services }) => {
    const initialIdentity = selectIdentity(getState());
    if (initialIdentity === null) {
      return { error: 'diaryUnreadable' };
    }
    if (!selectIsOnline(getState())) {
      return { error: 'offline' };
    }
    dispatch(pauseChanged(true));
    try {
      const backup = await dispatch(fetchBackup(recoveryCode));
      const fileIds = new Set(await services.photoFiles.listIds());
      if (selectIdentity(getState()) !== initialIdentity) {
        // "Delete all my data" ran during the requests, and must not be undone.
        return { error: 'unavailable' };
      }
      return dispatch(adoptBackup(backup, fileIds));
    } catch (error) {
      return { error: toRestoreError(error) };
    } finally {
      dispatch(pauseChanged(false));
    }
  };
}

/** Does nothing if the user finished onboarding while the restore was running. */
export function startRestoredPregnancy({ dueDate, status }: RestoredPregnancy): AppThunk {
  return (dispatch, getState) => {
    if (selectCurrentPregnancy(getState()) !== null) {
      return;
    }
    const measurements = { prePregnancyWeightKg: null, heightCm: null };
    dispatch(pregnancyStarted({ ...toPregnancyDates('due', dueDate), ...measurements }));
    if (status === 'ended') {
      dispatch(endPregnancy('unspecified'));
    }
  };
}

function fetchBackup(recoveryCode: string): AppThunk<Promise<Backup>> {
  return async (_dispatch, _getState, { services: { photoStore } }) => {
    const installId = await requestWithTimeout((signal) =>
      photoStore.findInstallId(recoveryCode, signal),
    );
    const identity = { installId, recoveryCode };
    const photos = await requestWithTimeout((signal) => photoStore.list(identity, signal));
    return { identity, photos };
  };
}

function adoptBackup(
  { identity, photos: remotePhotos }: Backup,
  fileIds: Set<string>,
): AppThunk<RestoreResult> {
  return (dispatch, getState) => {
    const deletedIds = new Set(
      getState()
        .photoDiary.deleteJobs.filter((job) => job.identity.installId === identity.installId)
        .map(({ photoId }) => photoId),
    );
    if (deletedIds.has(null)) {
      return { error: 'backupDeleted' };
    }
    const today = selectCurrentDate(getState());
    const photos = remotePhotos
      .filter(({ remoteId }) => !deletedIds.has(remoteId))
      .map(({ remoteId, caption, takenAt, sizeBytes }) =>
        createUploadedPhoto({ id: remoteId, caption, takenAt: takenAt ?? today, sizeBytes }),
      );

    // A photo that exists only in the current install could not move to another one.
    const restoredIds = new Set(photos.map(({ id }) => id));
    const hasCloudOnlyPhotos = selectPhotos(getState()).some(
      ({ id, remoteId }) => remoteId !== null && !fileIds.has(id) && !restoredIds.has(id),
    );
    if (hasCloudOnlyPhotos && selectIdentity(getState())?.installId !== identity.installId) {
      return { error: 'downloadsUnfinished' };
    }

    dispatch(backupAdopted({ identity, photos }));
    const photoIds = selectPhotos(getState()).map(({ id }) => id);
    dispatch(filesChecked({ missingPhotoIds: photoIds.filter((id) => !fileIds.has(id)) }));
    return { photoCount: photos.length };
  };
}

function toRestoreError(error: unknown): RestoreError {
  switch (getErrorReason(error)) {
    case 'unauthorized':
      return 'unknownCode';
    case 'installDeleted':
      return 'backupDeleted';
    default:
      return 'unavailable';
  }
}
