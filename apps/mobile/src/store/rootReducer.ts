import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { currentDateSlice } from './currentDateSlice';
import { exerciseReducers } from './exercise';
import { storageStatusSlice } from './persistence/storageStatusSlice';
import { photoReducers, selectPhotoStateAfterDeletion } from './photos';
import { preferencesSlice } from './preferencesSlice';
import { pregnanciesSlice } from './pregnanciesSlice';
import { allDataDeleted, collectionsRead } from './rootActions';
import { trackReducers } from './track';
import { widgetReducers } from './widget';

const combinedReducer = combineReducers({
  currentDate: currentDateSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
  pregnancies: pregnanciesSlice.reducer,
  preferences: preferencesSlice.reducer,
  ...exerciseReducers,
  ...photoReducers,
  ...trackReducers,
  ...widgetReducers,
});

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (collectionsRead.match(action)) {
    return combinedReducer({ ...state, ...action.payload.values }, action);
  }
  if (state && allDataDeleted.match(action)) {
    const { currentDate, storageStatus } = state;
    return combinedReducer(
      { currentDate, storageStatus, ...selectPhotoStateAfterDeletion(state) },
      action,
    );
  }
  return combinedReducer(state, action);
}
