import { lruMemoize } from '@reduxjs/toolkit';

import type { CalendarDate } from '../../domain/calendarDate';
import type { Pregnancy } from '../../domain/pregnancy';
import { WIDGET_PALETTES } from '../../domain/widgetPalettes';
import type { WidgetSettings } from '../../domain/widgetSettings';
import {
  getWidgetTimelineDates,
  WIDGET_TIMELINE_VERSION,
  type WidgetEntry,
  type WidgetTimeline,
} from '../../domain/widgetTimeline';
import { buildWidgetEntry } from './buildWidgetEntry';

/** Memoised so that a change of colour, which no entry depends on, reuses the entries. */
const buildEntries = lruMemoize(
  (
    pregnancy: Pregnancy,
    today: CalendarDate,
    showDaysLeft: boolean,
    showBabySize: boolean,
  ): WidgetEntry[] => {
    const { dueDate, pregnancyStatus } = pregnancy;
    const dates = pregnancyStatus === 'active' ? getWidgetTimelineDates(dueDate, today) : [today];
    return dates.map((date) => buildWidgetEntry(pregnancy, { showDaysLeft, showBabySize }, date));
  },
);

export function buildWidgetTimeline(
  pregnancy: Pregnancy,
  settings: WidgetSettings,
  today: CalendarDate,
): WidgetTimeline {
  return {
    version: WIDGET_TIMELINE_VERSION,
    dueDate: pregnancy.dueDate,
    settings,
    palette: WIDGET_PALETTES[settings.colour],
    entries: buildEntries(pregnancy, today, settings.showDaysLeft, settings.showBabySize),
  };
}
