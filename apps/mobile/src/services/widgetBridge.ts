import type { WidgetTimeline } from '../domain/widgetTimeline';

/** The storage shared with the home-screen widget. Each call also asks for a redraw. */
export interface WidgetBridge {
  writeTimeline(timeline: WidgetTimeline): Promise<void>;
  /** The widget then shows its not-set-up state. */
  clearTimeline(): Promise<void>;
}
