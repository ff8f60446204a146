import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_WIDGET_SETTINGS,
  type WidgetSettings,
  widgetSettingsSchema,
} from '../../domain/widgetSettings';
import { i18n } from '../../i18n';
import type { Collection } from '../persistence/collection';
import type { RootState } from '../rootReducer';

export const widgetSettingsSlice = createSlice({
  name: 'widgetSettings',
  initialState: DEFAULT_WIDGET_SETTINGS,
  reducers: {
    widgetSettingsChanged(settings, action: PayloadAction<Partial<WidgetSettings>>) {
      Object.assign(settings, action.payload);
    },
  },
});

export const { widgetSettingsChanged } = widgetSettingsSlice.actions;

export const widgetSettingsCollection: Collection<WidgetSettings> = {
  version: 1,
  schema: widgetSettingsSchema,
  getLabel: () => i18n.t('widget.storageLabel'),
};

export function selectWidgetSettings(state: RootState): WidgetSettings {
  return state.widgetSettings;
}
