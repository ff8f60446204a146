import { addCalendarDays, type CalendarDate, countDaysBetween } from './calendarDate';
import { getDateOfGestationalDay, MAX_GESTATIONAL_DAYS } from './gestation';
import type { WidgetPalette } from './widgetPalettes';
import type { WidgetSettings } from './widgetSettings';

/** WidgetTimeline.swift and WidgetTimelineParser.kt accept only this version. */
export const WIDGET_TIMELINE_VERSION = 1;

/** What the app writes to shared storage. The native widgets only select an entry and draw it. */
export interface WidgetTimeline {
  version: typeof WIDGET_TIMELINE_VERSION;
  dueDate: CalendarDate;
  settings: WidgetSettings;
  palette: WidgetPalette;
  /** Not empty, and in date order. Each applies from its date until the next one's. */
  entries: WidgetEntry[];
}

/** An entry without `week` is drawn as a moon, beside its text if it has any. */
export interface WidgetEntry {
  date: CalendarDate;
  title: string | null;
  subtitle: string | null;
  accessibilityLabel: string;
  week: WidgetWeek | null;
}

export type WidgetSize = 'small' | 'medium';

export interface WidgetWeek extends Record<WidgetSize, WidgetLines> {
  /** An image key, such as "weeks/week-21". */
  image: string;
  sizeImage: string | null;
  /** 0 to 1. */
  progress: number;
}

/** A null line is not drawn. */
export interface WidgetLines {
  clinicalAge: string;
  babySize: string | null;
  countdown: string | null;
}

/**
 * Returns the dates of an active pregnancy's entries: from the day before `today`, which westward
 * travel can return to, until the day after gestational day 300.
 */
export function getWidgetTimelineDates(dueDate: CalendarDate, today: CalendarDate): CalendarDate[] {
  const firstDate = addCalendarDays(today, -1);
  const lastDate = getDateOfGestationalDay(dueDate, MAX_GESTATIONAL_DAYS + 1);
  const dateCount = Math.max(0, countDaysBetween(firstDate, lastDate)) + 1;
  return Array.from({ length: dateCount }, (_, index) => addCalendarDays(firstDate, index));
}
