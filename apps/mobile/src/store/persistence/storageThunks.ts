import { allDataDeleted } from '../rootActions';
import type { AppThunk } from '../types';
import { COLLECTION_NAMES } from './collections';
import { corruptionAcknowledged, selectStorageStatus, storageCleared } from './storageStatusSlice';

export function loadStoredData(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.load();
}

/** Resolves to whether every change so far has reached storage. */
export function saveStoredData(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => persistence.save();
}

/** Replaces the corrupt values, which have been copied, so that the notice does not return. */
export function acknowledgeCorruption(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { persistence }) => {
    const { corruptNames } = selectStorageStatus(getState());
    dispatch(corruptionAcknowledged());
    return persistence.overwrite(COLLECTION_NAMES.filter((name) => corruptNames.includes(name)));
  };
}

/** Resets the state at once, then overwrites every stored record, unreadable ones included. */
export function deleteStoredRecords(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { persistence }) => {
    dispatch(allDataDeleted());
    dispatch(storageCleared());
    return persistence.replaceAll();
  };
}
