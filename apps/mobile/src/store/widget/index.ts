import { widgetSettingsCollection, widgetSettingsSlice } from './widgetSettingsSlice';
import { widgetSyncSlice } from './widgetSyncSlice';

export const widgetReducers = {
  widgetSettings: widgetSettingsSlice.reducer,
  widgetSync: widgetSyncSlice.reducer,
};

export const widgetCollections = { widgetSettings: widgetSettingsCollection };
