import { toCalendarDate } from '../../domain/calendarDate';
import { createPendingPhoto } from '../../domain/photo';
import type { AppThunk } from '../types';
import { filesChecked, photoAdded, queueStarted } from './photoDiarySlice';
import { selectPhoto, selectPhotos } from './photoSelectors';
import { salvageDiary } from './salvageDiary';

/** Repairs what the previous launch left unfinished. The queue waits for its `filesChecked`. */
export function prepareDiary(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { photoFiles, photoPicker } }) => {
    await dispatch(salvageDiary());
    dispatch(queueStarted());

    // A failure here must not stop the queue, and the next launch repeats the step.
    const photoIds = selectPhotos(getState()).map(({ id }) => id);
    const fileIds = new Set(await photoFiles.listIds().catch(() => photoIds));
    const orphanedIds = [...fileIds].filter((id) => !selectPhoto(getState(), id));
    for (const photoId of orphanedIds) {
      await dispatch(recoverOrphanedFile(photoId)).catch(() => undefined);
    }
    dispatch(filesChecked({ missingPhotoIds: photoIds.filter((id) => !fileIds.has(id)) }));
    await photoPicker.removeTemporaryFiles().catch(() => undefined);
  };
}

/** Gives a record to a file whose record was never written or was invalid. */
function recoverOrphanedFile(photoId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { photoFiles } }) => {
    if (getState().photoDiary.deleteJobs.some((job) => job.photoId === photoId)) {
      // Its download finished just after the user deleted it.
      await photoFiles.remove(photoId);
      return;
    }
    const { sizeBytes, modifiedAtMs } = await photoFiles.readMetadata(photoId);
    const details = {
      id: photoId,
      caption: null,
      takenAt: toCalendarDate(modifiedAtMs),
      sizeBytes,
    };
    // The lost record may have been uploaded, so a deletion must reach the server.
    dispatch(photoAdded({ ...createPendingPhoto(details), hasUploadStarted: true }));
  };
}
