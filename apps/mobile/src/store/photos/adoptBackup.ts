import type { DeviceIdentity } from '../../domain/deviceIdentity';
import { createUploadedPhoto } from '../../domain/photo';
import type { RemotePhoto } from '../../services/photoStore';
import { selectCurrentDate } from '../currentDateSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { backupAdopted, filesChecked } from './photoDiarySlice';
import { selectPhotos } from './photoSelectors';

export interface Backup {
  identity: DeviceIdentity;
  photos: RemotePhoto[];
}

/** Whether a delete job is queued for `photoId`, or for the whole install when that is null. */
export function selectIsDeleteQueued(
  state: RootState,
  { installId }: DeviceIdentity,
  photoId: string | null,
): boolean {
  return state.photoDiary.deleteJobs.some(
    (job) => job.identity.installId === installId && job.photoId === photoId,
  );
}

/** Returns the photos of `backup` that the user has not deleted on this device. */
export function selectLivePhotos(state: RootState, { identity, photos }: Backup): RemotePhoto[] {
  return photos.filter(({ remoteId }) => !selectIsDeleteQueued(state, identity, remoteId));
}

/** Adopts the identity and records of `backup`, and returns how many photos it holds. */
export function adoptBackup(backup: Backup, fileIds: Set<string>): AppThunk<number> {
  return (dispatch, getState) => {
    const today = selectCurrentDate(getState());
    const photos = selectLivePhotos(getState(), backup).map(
      ({ remoteId, caption, takenAt, sizeBytes }) =>
        createUploadedPhoto({ id: remoteId, caption, takenAt: takenAt ?? today, sizeBytes }),
    );
    dispatch(backupAdopted({ identity: backup.identity, photos }));
    const photoIds = selectPhotos(getState()).map(({ id }) => id);
    dispatch(filesChecked({ missingPhotoIds: photoIds.filter((id) => !fileIds.has(id)) }));
    return photos.length;
  };
}
