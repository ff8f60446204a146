import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { collectionsRead } from '../rootActions';
import type { RootState } from '../rootReducer';

interface StorageStatus {
  isLoaded: boolean;
  /** Collections whose read failed. Their keys are not written. */
  unreadableNames: string[];
  /** Collections that failed validation, until the user acknowledges the notice. */
  corruptNames: string[];
  hasWriteError: boolean;
}

const initialState: StorageStatus = {
  isLoaded: false,
  unreadableNames: [],
  corruptNames: [],
  hasWriteError: false,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    writeFinished(status, { payload }: PayloadAction<{ isSuccess: boolean }>) {
      status.hasWriteError = !payload.isSuccess;
    },
    corruptionAcknowledged(status) {
      status.corruptNames = [];
    },
    storageCleared: () => ({ ...initialState, isLoaded: true }),
  },
  extraReducers: (builder) => {
    builder.addCase(collectionsRead, (status, { payload }) => {
      status.isLoaded = true;
      status.unreadableNames = payload.unreadableNames;
      status.corruptNames.push(...payload.corruptNames);
    });
  },
});

export const { writeFinished, corruptionAcknowledged, storageCleared } = storageStatusSlice.actions;

export function selectStorageStatus(state: RootState): StorageStatus {
  return state.storageStatus;
}

/** False before launch has read storage, and while the read of collection `name` has failed. */
export function selectIsCollectionLoaded(state: RootState, name: keyof RootState): boolean {
  return state.storageStatus.isLoaded && !state.storageStatus.unreadableNames.includes(name);
}
