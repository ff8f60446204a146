import type { CalendarDate } from './calendarDate';
import type { Photo } from './photo';
import { findPregnancyWeek, type Pregnancy } from './pregnancy';

export type DatedPhoto = Pick<Photo, 'id' | 'takenAt'>;

/** The week of a pregnancy, or the month of a date that is outside every pregnancy. */
export type PhotoPeriod =
  | { kind: 'week'; key: string; pregnancy: Pregnancy; week: number }
  | { kind: 'month'; key: string; date: CalendarDate };

export interface PhotoGroup {
  period: PhotoPeriod;
  photoIds: string[];
}

export function getPhotoPeriod(pregnancies: readonly Pregnancy[], date: CalendarDate): PhotoPeriod {
  const match = findPregnancyWeek(pregnancies, date);
  return match
    ? { kind: 'week', key: `${match.pregnancy.id}/${match.week}`, ...match }
    : { kind: 'month', key: date.slice(0, 'YYYY-MM'.length), date };
}

/** Returns the groups and their photos newest first. `photos` is in order of addition. */
export function groupPhotos(
  photos: readonly DatedPhoto[],
  pregnancies: readonly Pregnancy[],
): PhotoGroup[] {
  const photoIdsByDate = new Map<CalendarDate, string[]>();
  for (const { id, takenAt } of photos) {
    photoIdsByDate.set(takenAt, [id, ...(photoIdsByDate.get(takenAt) ?? [])]);
  }

  const groups: PhotoGroup[] = [];
  for (const [date, photoIds] of [...photoIdsByDate].sort(([a], [b]) => (a < b ? 1 : -1))) {
    const period = getPhotoPeriod(pregnancies, date);
    const lastGroup = groups.at(-1);
    if (lastGroup?.period.key === period.key) {
      lastGroup.photoIds.push(...photoIds);
    } else {
      groups.push({ period, photoIds });
    }
  }
  return groups;
}
