import type { CalendarDate } from '../../domain/calendarDate';
import type { Pregnancy } from '../../domain/pregnancy';
import { WIDGET_PALETTES } from '../../domain/widgetPalettes';
import type { WidgetSettings } from '../../domain/widgetSettings';
import {
  getWidgetTimelineDates,
  WIDGET_TIMELINE_VERSION,
  type WidgetTimeline,
} from '../../domain/widgetTimeline';
import { buildWidgetEntry } from './buildWidgetEntry';

export function buildWidgetTimeline(
  pregnancy: Pregnancy,
  settings: WidgetSettings,
  today: CalendarDate,
): WidgetTimeline {
  const { dueDate, pregnancyStatus } = pregnancy;
  const dates = pregnancyStatus === 'active' ? getWidgetTimelineDates(dueDate, today) : [today];
  return {
    version: WIDGET_TIMELINE_VERSION,
    dueDate,
    settings,
    palette: WIDGET_PALETTES[settings.colour],
    entries: dates.map((date) => buildWidgetEntry(pregnancy, settings, date)),
  };
}
