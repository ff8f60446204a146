/** Updates that several reducers of the photo diary share. Each mutates an Immer draft. */
import type { DeviceIdentity } from '../../domain/deviceIdentity';
import type { FailureReason, Photo } from '../../domain/photo';
import { INITIAL_RETRY_STATE } from '../../domain/retrySchedule';
import type { DeleteJob, PhotoDiary } from './photoDiaryState';

export function findPhoto(diary: PhotoDiary, photoId: string): Photo | undefined {
  return diary.photos.find(({ id }) => id === photoId);
}

/** Restarts the retry schedule. A photo with a `remoteId` needs no upload. */
export function resetTransfer(photo: Photo, remoteId: string | null): void {
  Object.assign(photo, INITIAL_RETRY_STATE);
  photo.remoteId = remoteId;
  photo.uploadState = remoteId === null ? 'pending' : 'uploaded';
  photo.failureReason = null;
}

export function failTransfer(photo: Photo, reason: FailureReason): void {
  photo.uploadState = 'failed';
  photo.failureReason = reason;
  photo.nextAttemptAt = null;
}

/** Returns every identity under which the server may hold this diary's photos. */
export function getUsedIdentities(diary: PhotoDiary): DeviceIdentity[] {
  const { identity, isIdentityUsed, replacedIdentities } = diary;
  return identity && isIdentityUsed ? [identity, ...replacedIdentities] : [...replacedIdentities];
}

export function queueDeleteJobs(
  diary: PhotoDiary,
  identities: DeviceIdentity[],
  photoId: string | null,
): void {
  for (const identity of identities) {
    diary.deleteJobs.push({ ...INITIAL_RETRY_STATE, identity, photoId, isExhausted: false });
  }
}

export function isSameDeleteJob(first: DeleteJob, second: DeleteJob): boolean {
  return first.identity.installId === second.identity.installId && first.photoId === second.photoId;
}

export function deleteReplacedInstallsIfUploaded(diary: PhotoDiary): void {
  if (diary.replacedIdentities.length > 0 && diary.photos.every(({ remoteId }) => remoteId)) {
    queueDeleteJobs(diary, diary.replacedIdentities, null);
    diary.replacedIdentities = [];
  }
}
