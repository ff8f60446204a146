import { selectCurrentDate } from '../currentDateSlice';
import { selectIsCollectionLoaded } from '../persistence/storageStatusSlice';
import { selectCurrentPregnancy } from '../pregnanciesSlice';
import type { AppThunk } from '../types';
import { buildWidgetTimeline } from './buildWidgetTimeline';
import { selectWidgetSettings } from './widgetSettingsSlice';
import { widgetSyncFinished } from './widgetSyncSlice';

/** Replaces the widget's timeline with one built from the current state. */
export function syncWidget(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { widgetBridge } }) => {
    const state = getState();
    // Until the pregnancies are read, an empty list does not mean that there is no pregnancy.
    if (!selectIsCollectionLoaded(state, 'pregnancies')) {
      return;
    }
    const pregnancy = selectCurrentPregnancy(state);
    const timeline =
      pregnancy &&
      buildWidgetTimeline(pregnancy, selectWidgetSettings(state), selectCurrentDate(state));
    try {
      await (timeline ? widgetBridge.writeTimeline(timeline) : widgetBridge.clearTimeline());
      dispatch(widgetSyncFinished({ isSuccess: true }));
    } catch {
      dispatch(widgetSyncFinished({ isSuccess: false }));
    }
  };
}
