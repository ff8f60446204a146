import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';

export const widgetSyncSlice = createSlice({
  name: 'widgetSync',
  initialState: { hasFailed: false },
  reducers: {
    widgetSyncFinished(status, { payload }: PayloadAction<{ isSuccess: boolean }>) {
      status.hasFailed = !payload.isSuccess;
    },
  },
});

export const { widgetSyncFinished } = widgetSyncSlice.actions;

export function selectHasWidgetSyncFailed(state: RootState): boolean {
  return state.widgetSync.hasFailed;
}
