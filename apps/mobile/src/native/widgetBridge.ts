import type { WidgetBridge } from '../services/widgetBridge';
import NativeWidgetBridge from './specs/NativeWidgetBridge';

export const widgetBridge: WidgetBridge = {
  writeTimeline: (timeline) => NativeWidgetBridge.writeTimeline(JSON.stringify(timeline)),
  clearTimeline: () => NativeWidgetBridge.clearTimeline(),
};
