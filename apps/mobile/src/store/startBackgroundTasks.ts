import type { AppServices } from '../services/appServices';
import { watchCurrentDate } from './currentDateSlice';
import { loadStoredData } from './persistence/storageThunks';
import { startPhotoBackup } from './photos/startPhotoBackup';
import type { AppStore } from './types';
import { startWidgetSync } from './widget/startWidgetSync';

/** Loads the stored data and starts the work that outlives screens. Returns the stop function. */
export function startBackgroundTasks(store: AppStore, services: AppServices): () => void {
  const stopFunctions = [
    watchCurrentDate(store, services.lifecycle),
    startWidgetSync(store, services),
    startPhotoBackup(store, services),
  ];
  void store.dispatch(loadStoredData());
  return () => stopFunctions.forEach((stop) => stop());
}
