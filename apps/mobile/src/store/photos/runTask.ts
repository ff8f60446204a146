import type { FailureReason } from '../../domain/photo';
import { getErrorReason } from '../../services/photoStore';
import { saveStoredData } from '../persistence/storageThunks';
import type { AppThunk } from '../types';
import {
  deleteJobFailed,
  deleteJobSucceeded,
  installDeletedRemotely,
  transferFailed,
  transferSucceeded,
  uploadCancelled,
  uploadStarted,
} from './photoDiarySlice';
import type { DeleteJob } from './photoDiaryState';
import { selectHasFile, selectPhoto, selectPhotos } from './photoSelectors';
import type { QueueTask, TransferTask } from './queueTasks';
import { requestWithTimeout } from './requestWithTimeout';

/**
 * Makes one attempt and records its outcome. An attempt that `signal` cancels is not counted.
 * The state is stored before each write to the server, so that no restart can forget the write.
 */
export function runTask(task: QueueTask, signal: AbortSignal): AppThunk<Promise<void>> {
  switch (task.kind) {
    case 'upload':
      return uploadPhoto(task, signal);
    case 'download':
      return downloadPhoto(task, signal);
    case 'delete':
      return runDeleteJob(task.job, signal);
  }
}

function uploadPhoto(
  { identity, photo }: TransferTask,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { photoFiles, photoStore } }) => {
    const { id: photoId, caption, takenAt } = photo;
    try {
      const hasFile = await photoFiles.exists(photoId);
      if (signal.aborted) {
        return;
      }
      if (!hasFile) {
        dispatch(recordFailure(photoId, 'fileMissing', signal));
        return;
      }
      dispatch(uploadStarted(photoId));
      if (!(await dispatch(saveStoredData()))) {
        return;
      }
      const upload = { photoId, fileUri: photoFiles.getUri(photoId), caption, takenAt };
      const remoteId = await requestWithTimeout(
        (requestSignal) => photoStore.upload(identity, upload, requestSignal),
        signal,
      );
      if (!signal.aborted) {
        dispatch(transferSucceeded({ photoId, remoteId }));
      }
    } catch (error) {
      dispatch(recordFailure(photoId, getErrorReason(error), signal));
    } finally {
      // This changes the photo only if no outcome was recorded.
      dispatch(uploadCancelled(photoId));
    }
  };
}

function downloadPhoto(
  { identity, photo }: TransferTask,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { photoFiles, photoStore } }) => {
    const { id: photoId, sizeBytes } = photo;
    try {
      await photoFiles.saveDownload(photoId, sizeBytes, (fileUri) =>
        requestWithTimeout(
          (requestSignal, onProgress) =>
            photoStore.download(
              identity,
              { remoteId: photoId, fileUri, onProgress },
              requestSignal,
            ),
          signal,
        ),
      );
      if (!selectPhoto(getState(), photoId)) {
        await photoFiles.remove(photoId);
      } else if (!signal.aborted) {
        dispatch(transferSucceeded({ photoId, remoteId: photoId }));
      }
    } catch (error) {
      dispatch(recordFailure(photoId, getErrorReason(error), signal));
    }
  };
}

function recordFailure(photoId: string, reason: FailureReason, signal: AbortSignal): AppThunk {
  return (dispatch, getState) => {
    if (signal.aborted) {
      return;
    }
    if (reason === 'installDeleted') {
      const lostPhotoIds = selectPhotos(getState())
        .filter(({ id, remoteId }) => remoteId !== null && !selectHasFile(getState(), id))
        .map(({ id }) => id);
      dispatch(installDeletedRemotely({ lostPhotoIds }));
    } else {
      dispatch(transferFailed({ photoId, reason, failedAtMs: Date.now() }));
    }
  };
}

function runDeleteJob(job: DeleteJob, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { photoStore } }) => {
    if (!(await dispatch(saveStoredData()))) {
      return;
    }
    try {
      await requestWithTimeout(
        (requestSignal) =>
          job.photoId === null
            ? photoStore.removeAll(job.identity, requestSignal)
            : photoStore.remove(job.identity, job.photoId, requestSignal),
        signal,
      );
      dispatch(deleteJobSucceeded(job));
    } catch (error) {
      if (!signal.aborted) {
        dispatch(deleteJobFailed({ job, reason: getErrorReason(error), failedAtMs: Date.now() }));
      }
    }
  };
}
