import type { Photo } from '../domain/photo';
import type { PhotoPeriod } from '../domain/photoGroups';
import { formatDate } from './dateText';
import { i18n } from './index';

/** "Week 21" or "May 2027". */
export function formatPhotoPeriod(period: PhotoPeriod): string {
  return period.kind === 'week'
    ? i18n.t('common.week', { week: period.week })
    : formatDate(period.date, 'monthYear');
}

/** "Photo from 3 January 2027, First kick", for screen readers. */
export function formatPhotoLabel({ takenAt, caption }: Photo): string {
  const label = i18n.t('photos.diary.tileLabel', { date: formatDate(takenAt, 'long') });
  return caption === null ? label : `${label}, ${caption}`;
}

export function formatPhotoCount(count: number): string {
  return i18n.t('photos.photoCount', { count });
}
