import type { DeviceIdentity } from '../../domain/deviceIdentity';
import { getErrorReason, type PhotoStore } from '../../services/photoStore';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { adoptBackup, type Backup, selectIsDeleteQueued, selectLivePhotos } from './adoptBackup';
import { pauseChanged } from './photoQueueSlice';
import { selectIdentity, selectIsIdentityUsed, selectIsOnline } from './photoSelectors';
import { requestWithTimeout } from './requestWithTimeout';

export type RestoreError =
  | 'offline'
  | 'diaryUnreadable'
  | 'unknownCode'
  | 'backupDeleted'
  | 'downloadsUnfinished'
  | 'unavailable';

export type RestoreResult = { photoCount: number } | { error: RestoreError };

/** Adopts the backup of `recoveryCode` and adds its records. The queue then downloads the files. */
export function restoreBackup(recoveryCode: string): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, getState, { services: { photoFiles, photoStore } }) => {
    const currentIdentity = selectIdentity(getState());
    if (currentIdentity === null) {
      return { error: 'diaryUnreadable' };
    }
    if (!selectIsOnline(getState())) {
      return { error: 'offline' };
    }
    dispatch(pauseChanged(true));
    try {
      const installId = await requestWithTimeout((signal) =>
        photoStore.findInstallId(recoveryCode, signal),
      );
      const backup = await fetchBackup(photoStore, { installId, recoveryCode });
      const replacedBackup =
        selectIsIdentityUsed(getState()) && installId !== currentIdentity.installId
          ? await fetchBackup(photoStore, currentIdentity).catch(ignoreAbsentInstall)
          : null;
      const fileIds = new Set(await photoFiles.listIds());

      if (selectIdentity(getState()) !== currentIdentity) {
        // "Delete all my data" ran during the requests, and must not be undone.
        return { error: 'unavailable' };
      }
      if (selectIsDeleteQueued(getState(), backup.identity, null)) {
        return { error: 'backupDeleted' };
      }
      if (replacedBackup && holdsOnlyCopy(getState(), replacedBackup, backup, fileIds)) {
        // This queues the downloads, also of photos that another phone added.
        dispatch(adoptBackup(replacedBackup, fileIds));
        return { error: 'downloadsUnfinished' };
      }
      return { photoCount: dispatch(adoptBackup(backup, fileIds)) };
    } catch (error) {
      return { error: toRestoreError(error) };
    } finally {
      dispatch(pauseChanged(false));
    }
  };
}

async function fetchBackup(photoStore: PhotoStore, identity: DeviceIdentity): Promise<Backup> {
  const photos = await requestWithTimeout((signal) => photoStore.list(identity, signal));
  return { identity, photos };
}

/** An install is absent if no upload reached the server, or if another phone deleted it. */
function ignoreAbsentInstall(error: unknown): null {
  if (['unauthorized', 'installDeleted'].includes(getErrorReason(error))) {
    return null;
  }
  throw error;
}

/** Whether deleting `replacedBackup` would lose a photo that is in no file and not in `backup`. */
function holdsOnlyCopy(
  state: RootState,
  replacedBackup: Backup,
  backup: Backup,
  fileIds: Set<string>,
): boolean {
  const restoredIds = new Set(selectLivePhotos(state, backup).map(({ remoteId }) => remoteId));
  return selectLivePhotos(state, replacedBackup).some(
    ({ remoteId }) => !fileIds.has(remoteId) && !restoredIds.has(remoteId),
  );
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
