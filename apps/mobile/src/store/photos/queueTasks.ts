import { createSelector } from '@reduxjs/toolkit';

import type { DeviceIdentity } from '../../domain/deviceIdentity';
import type { Photo } from '../../domain/photo';
import { getRemainingDelayMs } from '../../domain/retrySchedule';
import { selectStorageStatus } from '../persistence/storageStatusSlice';
import type { RootState } from '../rootReducer';
import type { DeleteJob } from './photoDiaryState';
import { selectIdentity, selectIsOnline, selectPhoto } from './photoSelectors';

export interface TransferTask {
  kind: 'upload' | 'download';
  identity: DeviceIdentity;
  photo: Photo;
}

export type QueueTask = TransferTask | { kind: 'delete'; job: DeleteJob };

/** In order of priority: deletes, then uploads, then downloads from the newest. */
const selectTasks: (state: RootState) => QueueTask[] = createSelector(
  [(state: RootState) => state.photoDiary, (state: RootState) => state.photoQueue.missingFiles],
  ({ identity, photos, deleteJobs }, missingFiles): QueueTask[] =>
    identity === null
      ? []
      : [
          ...deleteJobs
            .filter(({ isExhausted }) => !isExhausted)
            .map((job) => ({ kind: 'delete' as const, job })),
          ...photos
            .filter(({ uploadState }) => uploadState === 'pending')
            .map((photo) => ({ kind: 'upload' as const, identity, photo })),
          ...photos
            .filter(({ id, uploadState }) => uploadState === 'uploaded' && missingFiles[id])
            .map((photo) => ({ kind: 'download' as const, identity, photo }))
            .reverse(),
        ],
);

/** Returns the task that is due first, or null when the queue is empty or must wait. */
export function findNextTask(
  state: RootState,
  nowMs: number,
): { task: QueueTask; delayMs: number } | null {
  const { isOnline, isPaused } = state.photoQueue;
  if (!isOnline || isPaused || selectStorageStatus(state).hasWriteError) {
    return null;
  }
  let next = null;
  for (const task of selectTasks(state)) {
    const delayMs = getRemainingDelayMs(task.kind === 'delete' ? task.job : task.photo, nowMs);
    if (next === null || delayMs < next.delayMs) {
      next = { task, delayMs };
    }
  }
  return next;
}

/** True when the queue is offline or paused, or a transfer's photo or identity has left the diary. */
export function shouldCancelTask(state: RootState, task: QueueTask): boolean {
  if (!selectIsOnline(state) || state.photoQueue.isPaused) {
    return true;
  }
  return (
    task.kind !== 'delete' &&
    (selectIdentity(state)?.installId !== task.identity.installId ||
      !selectPhoto(state, task.photo.id))
  );
}
