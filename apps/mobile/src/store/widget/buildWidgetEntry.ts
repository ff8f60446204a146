import { weakMapMemoize } from '@reduxjs/toolkit';

import { getWeekContent } from '../../content/weeks';
import type { CalendarDate } from '../../domain/calendarDate';
import { type Gestation, getGestation, MAX_GESTATIONAL_DAYS } from '../../domain/gestation';
import type { Pregnancy } from '../../domain/pregnancy';
import type { WidgetSettings } from '../../domain/widgetSettings';
import type { WidgetEntry, WidgetWeek } from '../../domain/widgetTimeline';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/dateText';
import { formatClinicalAge, formatCountdown } from '../../i18n/gestationText';

type LineSettings = Pick<WidgetSettings, 'showDaysLeft' | 'showBabySize'>;

// Translation is most of the cost of a timeline, and these lines repeat across its entries.
const formatTitle = weakMapMemoize((week: number) => i18n.t('common.week', { week }));
const formatSubtitle = weakMapMemoize((day: number) => i18n.t('widget.extraDays', { count: day }));
const formatSizeSentence = weakMapMemoize((size: string) => i18n.t('widget.babySize', { size }));

/** Returns what the widget shows on `date`. */
export function buildWidgetEntry(
  pregnancy: Pregnancy,
  settings: LineSettings,
  date: CalendarDate,
): WidgetEntry {
  if (pregnancy.endReason === 'loss') {
    return {
      date,
      title: null,
      subtitle: null,
      accessibilityLabel: i18n.t('common.appName'),
      week: null,
    };
  }
  if (pregnancy.pregnancyStatus === 'ended') {
    return buildMessageEntry(date, i18n.t('common.gestation.complete'), i18n.t('widget.diaryKept'));
  }

  const gestation = getGestation(pregnancy.dueDate, date);
  const title = formatTitle(gestation.week);
  if (gestation.gestationalDays > MAX_GESTATIONAL_DAYS) {
    // The last entry stays until the app next runs, so it holds no count that could go stale.
    return buildMessageEntry(date, title, i18n.t('widget.pastDueDate'));
  }

  const subtitle = gestation.phase === 'postTerm' ? null : formatSubtitle(gestation.day);
  const week = buildWeek(gestation, pregnancy.dueDate, settings);
  const accessibilityLabel = joinSentences([
    subtitle === null ? title : `${title} ${subtitle}`,
    week.medium.clinicalAge,
    week.medium.babySize,
    week.small.countdown,
  ]);
  return { date, title, subtitle, accessibilityLabel, week };
}

function buildMessageEntry(date: CalendarDate, title: string, subtitle: string): WidgetEntry {
  return {
    date,
    title,
    subtitle,
    accessibilityLabel: joinSentences([title, subtitle]),
    week: null,
  };
}

function buildWeek(
  gestation: Gestation,
  dueDate: CalendarDate,
  settings: LineSettings,
): WidgetWeek {
  const { babySize, images } = getWeekContent(gestation.week);
  const [image = '', , sizeImage = null] = images;
  const hasSize = settings.showBabySize && babySize !== '';
  const countdown = settings.showDaysLeft ? formatCountdown(gestation) : null;
  return {
    image,
    sizeImage: hasSize ? sizeImage : null,
    progress: gestation.progress,
    small: {
      clinicalAge: i18n.t('widget.shortClinicalAge', {
        weeks: gestation.completedWeeks,
        days: gestation.day,
      }),
      babySize: hasSize ? formatSizeName(babySize) : null,
      countdown,
    },
    medium: {
      clinicalAge: formatClinicalAge(gestation),
      babySize: hasSize ? formatSizeSentence(babySize) : null,
      countdown:
        countdown !== null && gestation.phase === 'beforeDueDate'
          ? i18n.t('widget.countdownWithDate', {
              countdown,
              date: formatDate(dueDate, 'dayShortMonth'),
            })
          : countdown,
    },
  };
}

/** Turns "a large mango" into "Large mango". */
function formatSizeName(babySize: string): string {
  const name = babySize.replace(/^an? /, '');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function joinSentences(sentences: (string | null)[]): string {
  return sentences.filter((sentence) => sentence !== null).join('. ');
}
