import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { AppServices } from '../services/appServices';
import type { Persistence } from './persistence/createPersistence';
import type { RootState } from './rootReducer';

export interface ThunkDependencies {
  services: AppServices;
  persistence: Persistence;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
