import type { WidgetBridge } from '../../src/services/widgetBridge';

/** A browser has no widget, so the timeline goes to this `localStorage` key for inspection. */
export const WIDGET_TIMELINE_KEY = 'preview.widgetTimeline';

export const browserWidgetBridge: WidgetBridge = {
  writeTimeline: async (timeline) =>
    localStorage.setItem(WIDGET_TIMELINE_KEY, JSON.stringify(timeline)),
  clearTimeline: async () => localStorage.removeItem(WIDGET_TIMELINE_KEY),
};
