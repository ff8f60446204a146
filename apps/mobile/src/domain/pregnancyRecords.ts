import type { CalendarDate } from './calendarDate';
import { findPregnancyForDate, type Pregnancy } from './pregnancy';

/**
 * Returns the `records` that belong to `pregnancy`. A record that a changed due date has left
 * before every pregnancy belongs to the first one, so that it stays visible.
 */
export function filterPregnancyRecords<Item>(
  records: readonly Item[],
  getDate: (record: Item) => CalendarDate,
  pregnancies: readonly Pregnancy[],
  pregnancy: Pregnancy | null,
): Item[] {
  // Thousands of records share a few hundred dates, and each lookup parses dates.
  const ownersByDate = new Map<CalendarDate, Pregnancy | undefined>();
  return records.filter((record) => {
    const date = getDate(record);
    if (!ownersByDate.has(date)) {
      ownersByDate.set(date, findPregnancyForDate(pregnancies, date) ?? pregnancies[0]);
    }
    return ownersByDate.get(date) === pregnancy;
  });
}
