import type { Gestation } from '../domain/gestation';
import { i18n } from './index';

/** "Week 21, day 3", or "Week 42" from day 294. */
export function formatWeekAndDay({ week, day, phase }: Gestation): string {
  return phase === 'postTerm'
    ? i18n.t('common.week', { week })
    : i18n.t('common.gestation.weekAndDay', { week, day });
}

/** "20 weeks + 3 days pregnant". */
export function formatClinicalAge({ completedWeeks, day }: Gestation): string {
  return i18n.t('common.gestation.clinicalAge', {
    weeks: i18n.t('common.weekCount', { count: completedWeeks }),
    days: i18n.t('common.dayCount', { count: day }),
  });
}

/** "137 days left", "Due today" or "Overdue by 3 days". */
export function formatCountdown({ daysRemaining }: Gestation): string {
  if (daysRemaining === 0) {
    return i18n.t('common.gestation.dueToday');
  }
  return daysRemaining > 0
    ? i18n.t('common.gestation.daysLeft', { count: daysRemaining })
    : i18n.t('common.gestation.overdue', { count: -daysRemaining });
}
