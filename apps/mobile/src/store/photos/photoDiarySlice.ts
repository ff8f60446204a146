import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceIdentity } from '../../domain/deviceIdentity';
import type { FailureReason, Photo } from '../../domain/photo';
import { INITIAL_RETRY_STATE, scheduleRetry } from '../../domain/retrySchedule';
import { allDataDeleted } from '../rootActions';
import { type DeleteJob, EMPTY_PHOTO_DIARY, type PhotoDiary } from './photoDiaryState';
import {
  deleteReplacedInstallsIfUploaded,
  failTransfer,
  findPhoto,
  getUsedIdentities,
  isSameDeleteJob,
  queueDeleteJobs,
  resetTransfer,
} from './photoDiaryUpdates';

interface Failure {
  reason: FailureReason;
  failedAtMs: number;
}

export const photoDiarySlice = createSlice({
  name: 'photoDiary',
  initialState: EMPTY_PHOTO_DIARY,
  reducers: {
    identityCreated(diary, action: PayloadAction<DeviceIdentity>) {
      diary.identity = action.payload;
    },
    recoveryCodeAcknowledged(diary) {
      diary.isRecoveryCodeAcknowledged = true;
    },
    /** Without the identity, no photo is in the install that the queue is about to create. */
    diarySalvaged(diary, action: PayloadAction<PhotoDiary>) {
      Object.assign(diary, action.payload);
      if (diary.identity === null) {
        diary.isIdentityUsed = false;
        diary.isRecoveryCodeAcknowledged = false;
        diary.photos.forEach((photo) => resetTransfer(photo, null));
      }
    },
    /** Resumes what the previous launch left unfinished. */
    queueStarted(diary) {
      for (const photo of diary.photos) {
        if (photo.uploadState === 'uploading') {
          photo.uploadState = 'pending';
        } else if (photo.failureReason === 'downloadFailed') {
          resetTransfer(photo, photo.remoteId);
        }
      }
      for (const job of diary.deleteJobs.filter(({ isExhausted }) => isExhausted)) {
        Object.assign(job, INITIAL_RETRY_STATE, { isExhausted: false });
      }
    },
    /** An uploaded photo without a file needs no change, because the queue downloads it. */
    filesChecked(diary, action: PayloadAction<{ missingPhotoIds: string[] }>) {
      const missingPhotoIds = new Set(action.payload.missingPhotoIds);
      for (const photo of diary.photos.filter(({ remoteId }) => remoteId === null)) {
        if (missingPhotoIds.has(photo.id)) {
          failTransfer(photo, 'fileMissing');
        } else if (photo.failureReason === 'fileMissing') {
          resetTransfer(photo, null);
        }
      }
    },

    photoAdded(diary, action: PayloadAction<Photo>) {
      diary.photos.push(action.payload);
    },
    photoDeleted(diary, { payload: photoId }: PayloadAction<string>) {
      if (findPhoto(diary, photoId)?.hasUploadStarted) {
        queueDeleteJobs(diary, getUsedIdentities(diary), photoId);
      }
      diary.photos = diary.photos.filter(({ id }) => id !== photoId);
      deleteReplacedInstallsIfUploaded(diary);
    },
    retryRequested(diary, action: PayloadAction<string[]>) {
      const photoIds = new Set(action.payload);
      for (const photo of diary.photos) {
        if (photoIds.has(photo.id) && photo.uploadState === 'failed') {
          resetTransfer(photo, photo.remoteId);
        }
      }
    },

    uploadStarted(diary, { payload: photoId }: PayloadAction<string>) {
      const photo = findPhoto(diary, photoId);
      if (photo) {
        photo.uploadState = 'uploading';
        photo.hasUploadStarted = true;
        diary.isIdentityUsed = true;
      }
    },
    /** Uses no attempt. */
    uploadCancelled(diary, { payload: photoId }: PayloadAction<string>) {
      const photo = findPhoto(diary, photoId);
      if (photo?.uploadState === 'uploading') {
        photo.uploadState = 'pending';
      }
    },
    transferSucceeded(diary, { payload }: PayloadAction<{ photoId: string; remoteId: string }>) {
      const photo = findPhoto(diary, payload.photoId);
      if (photo) {
        resetTransfer(photo, payload.remoteId);
        deleteReplacedInstallsIfUploaded(diary);
      }
    },
    transferFailed(diary, { payload }: PayloadAction<Failure & { photoId: string }>) {
      const photo = findPhoto(diary, payload.photoId);
      if (!photo) {
        return;
      }
      const isUpload = photo.remoteId === null;
      const retry = payload.reason === 'unavailable' && scheduleRetry(photo, payload.failedAtMs);
      if (retry) {
        Object.assign(photo, retry, { uploadState: isUpload ? 'pending' : 'uploaded' });
      } else {
        failTransfer(photo, isUpload ? payload.reason : 'downloadFailed');
      }
    },

    deleteJobSucceeded(diary, { payload }: PayloadAction<DeleteJob>) {
      diary.deleteJobs = diary.deleteJobs.filter((job) => !isSameDeleteJob(job, payload));
    },
    deleteJobFailed(diary, { payload }: PayloadAction<Failure & { job: DeleteJob }>) {
      for (const job of diary.deleteJobs.filter((other) => isSameDeleteJob(other, payload.job))) {
        const retry = payload.reason === 'unavailable' && scheduleRetry(job, payload.failedAtMs);
        Object.assign(job, retry || { isExhausted: true });
      }
    },

    /** Another phone deleted the install. `lostPhotoIds` have no file here either. */
    installDeletedRemotely(diary, action: PayloadAction<{ lostPhotoIds: string[] }>) {
      const lostPhotoIds = new Set(action.payload.lostPhotoIds);
      diary.identity = null;
      diary.isIdentityUsed = false;
      diary.isRecoveryCodeAcknowledged = false;
      diary.photos = diary.photos.filter(({ id }) => !lostPhotoIds.has(id));
      for (const photo of diary.photos) {
        photo.remoteId = null;
        failTransfer(photo, 'installDeleted');
      }
    },
    /** Adopts `identity`, whose install holds `photos`. The diary's other photos upload to it. */
    backupAdopted(diary, action: PayloadAction<{ identity: DeviceIdentity; photos: Photo[] }>) {
      const { identity, photos } = action.payload;
      const isOtherIdentity = (other: DeviceIdentity): boolean =>
        other.installId !== identity.installId;
      diary.replacedIdentities = getUsedIdentities(diary).filter(isOtherIdentity);
      diary.retiredIdentities = diary.retiredIdentities.filter(isOtherIdentity);
      diary.identity = identity;
      diary.isIdentityUsed = true;
      diary.isRecoveryCodeAcknowledged = true;

      const restoredIds = new Set(photos.map(({ id }) => id));
      const localPhotos = diary.photos.filter(({ id }) => !restoredIds.has(id));
      localPhotos.forEach((photo) => resetTransfer(photo, null));
      diary.photos = [...photos, ...localPhotos];
      deleteReplacedInstallsIfUploaded(diary);
    },
    cloudQuestionAnswered(diary, { payload }: PayloadAction<'delete' | 'keep'>) {
      if (payload === 'delete') {
        queueDeleteJobs(diary, diary.retiredIdentities, null);
      }
      diary.retiredIdentities = [];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, (diary) => ({
      ...EMPTY_PHOTO_DIARY,
      deleteJobs: diary.deleteJobs,
      retiredIdentities: [...getUsedIdentities(diary), ...diary.retiredIdentities],
    }));
  },
});

export const {
  backupAdopted,
  cloudQuestionAnswered,
  deleteJobFailed,
  deleteJobSucceeded,
  diarySalvaged,
  filesChecked,
  identityCreated,
  installDeletedRemotely,
  photoAdded,
  photoDeleted,
  queueStarted,
  recoveryCodeAcknowledged,
  retryRequested,
  transferFailed,
  transferSucceeded,
  uploadCancelled,
  uploadStarted,
} = photoDiarySlice.actions;
