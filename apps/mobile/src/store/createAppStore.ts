import { configureStore } from '@reduxjs/toolkit';

import type { AppServices } from '../services/appServices';
import { createPersistence, type Persistence } from './persistence/createPersistence';
import { rootReducer } from './rootReducer';
import type { AppStore, ThunkDependencies } from './types';

export function createAppStore(services: AppServices): AppStore {
  const dependencies: ThunkDependencies = {
    services,
    // A getter, because the store needs `dependencies` and persistence needs the store.
    get persistence(): Persistence {
      return persistence;
    },
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk every stored record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistence = createPersistence(services.storage, store);
  return store;
}
