import { deleteStoredRecords, loadStoredData } from '../persistence/storageThunks';
import type { AppThunk } from '../types';
import { selectIsDiaryLoaded } from './photoSelectors';

/**
 * Wipes the device. The queue then cancels its transfer and generates a new identity. The files go
 * first, so that an interruption or a rejection leaves the records, and the user can try again.
 */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (!selectIsDiaryLoaded(getState())) {
      // The stored identity is the only way to delete the cloud photos.
      await dispatch(loadStoredData());
    }
    await services.photoPicker.removeTemporaryFiles();
    await services.photoFiles.removeAll();
    await dispatch(deleteStoredRecords());
  };
}
