import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { allDataDeleted } from '../rootActions';
import { filesChecked, photoDeleted, transferSucceeded } from './photoDiarySlice';

/** What the queue knows about this launch. It is not stored. */
interface PhotoQueue {
  isOnline: boolean;
  /** True while a restore reads a backup, so that the queue does not change that backup. */
  isPaused: boolean;
  hasCheckedFiles: boolean;
  /** The ids of the photos that have no file on this device. */
  missingFiles: Record<string, true>;
}

const initialState: PhotoQueue = {
  isOnline: false,
  isPaused: false,
  hasCheckedFiles: false,
  missingFiles: {},
};

export const photoQueueSlice = createSlice({
  name: 'photoQueue',
  initialState,
  reducers: {
    connectionChanged(queue, action: PayloadAction<boolean>) {
      queue.isOnline = action.payload;
    },
    pauseChanged(queue, action: PayloadAction<boolean>) {
      queue.isPaused = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(filesChecked, (queue, { payload }) => {
        queue.hasCheckedFiles = true;
        queue.missingFiles = Object.fromEntries(payload.missingPhotoIds.map((id) => [id, true]));
      })
      .addCase(transferSucceeded, (queue, { payload }) => {
        Reflect.deleteProperty(queue.missingFiles, payload.photoId);
      })
      .addCase(photoDeleted, (queue, { payload: photoId }) => {
        Reflect.deleteProperty(queue.missingFiles, photoId);
      })
      .addCase(allDataDeleted, (queue) => {
        queue.missingFiles = {};
      });
  },
});

export const { connectionChanged, pauseChanged } = photoQueueSlice.actions;
