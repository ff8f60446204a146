import { shallowEqual } from 'react-redux';

import type { AppServices } from '../../services/appServices';
import { selectCurrentDate } from '../currentDateSlice';
import { selectIsCollectionLoaded } from '../persistence/storageStatusSlice';
import { selectCurrentPregnancy } from '../pregnanciesSlice';
import type { RootState } from '../rootReducer';
import type { AppStore } from '../types';
import { syncWidget } from './syncWidget';
import { selectWidgetSettings } from './widgetSettingsSlice';
import { selectHasWidgetSyncFailed } from './widgetSyncSlice';

/** Keeps the widget's timeline in step with `store`. Returns the stop function. */
export function startWidgetSync(store: AppStore, { lifecycle }: AppServices): () => void {
  let previousInputs = selectTimelineInputs(store.getState());
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  function runSync(): void {
    clearTimeout(syncTimer);
    syncTimer = undefined;
    void store.dispatch(syncWidget());
  }

  // A timeline has up to 323 entries, so the screen renders the change before it is built.
  function scheduleSync(): void {
    syncTimer ??= setTimeout(runSync, 0);
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const inputs = selectTimelineInputs(store.getState());
    if (!shallowEqual(inputs, previousInputs)) {
      previousInputs = inputs;
      scheduleSync();
    }
  });
  // Timers stop in the background, so a pending or failed sync runs now.
  const unsubscribeFromLifecycle = lifecycle.subscribe(() => {
    if (syncTimer !== undefined || selectHasWidgetSyncFailed(store.getState())) {
      runSync();
    }
  });

  return () => {
    clearTimeout(syncTimer);
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}

function selectTimelineInputs(state: RootState): unknown[] {
  return [
    selectIsCollectionLoaded(state, 'pregnancies'),
    selectCurrentPregnancy(state),
    selectWidgetSettings(state),
    selectCurrentDate(state),
  ];
}
