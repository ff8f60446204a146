import type { CalendarDate } from '../src/domain/calendarDate';
import type { WidgetTimeline } from '../src/domain/widgetTimeline';

/** Selects as the native widgets do: the last entry on or before `date`, or else the first. */
export function selectWidgetEntry({ entries }: WidgetTimeline, date: CalendarDate) {
  return entries.filter((entry) => entry.date <= date).at(-1) ?? entries[0]!;
}
