import { getPregnancyStartDate, type Pregnancy } from '../domain/pregnancy';
import { formatDate } from './dateText';
import { i18n } from './index';

/** "August 2026 to May 2027". */
export function formatPregnancyPeriod(pregnancy: Pregnancy): string {
  const start = formatDate(getPregnancyStartDate(pregnancy), 'monthYear');
  const end = formatDate(pregnancy.endedOn ?? pregnancy.dueDate, 'monthYear');
  return start === end ? start : i18n.t('settings.history.period', { start, end });
}
