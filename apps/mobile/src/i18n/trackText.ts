import {
  type CalendarDate,
  countDaysBetween,
  type Timestamp,
  toCalendarDate,
} from '../domain/calendarDate';
import { LONG_CONTRACTION_MS } from '../domain/contraction';
import type { Scale } from '../domain/measurements';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/timeSpan';
import type { WeightPoint } from '../domain/weightEntry';
import { type GainBand, getBandRange, type WeightRange } from '../domain/weightGain';
import { formatDate, formatTimeOfDay } from './dateText';
import { i18n } from './index';
import { formatMeasurement } from './measurementText';

/** "58 s" or "6 min 40 s". From an hour, "1 h 5 min". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / SECOND_MS);
  const parts = [
    { unit: 'hours', count: Math.floor(durationMs / HOUR_MS) },
    { unit: 'minutes', count: Math.floor(durationMs / MINUTE_MS) % 60 },
    { unit: 'seconds', count: durationMs < HOUR_MS ? totalSeconds % 60 : 0 },
  ] as const;
  const texts = parts
    .filter(({ count }) => count > 0)
    .map(({ unit, count }) => i18n.t(`track.duration.${unit}`, { count }));
  return texts.length > 0 ? texts.join(' ') : i18n.t('track.duration.seconds', { count: 0 });
}

/** As `formatDuration`, but rounded to whole minutes from one minute: "18 min". */
export function formatRoundedDuration(durationMs: number): string {
  return formatDuration(
    durationMs < MINUTE_MS ? durationMs : Math.round(durationMs / MINUTE_MS) * MINUTE_MS,
  );
}

/** "62 s" up to 2 minutes, and as `formatRoundedDuration` above that. */
export function formatContractionDuration(durationMs: number): string {
  return durationMs > LONG_CONTRACTION_MS
    ? formatRoundedDuration(durationMs)
    : i18n.t('track.duration.seconds', { count: Math.round(durationMs / SECOND_MS) });
}

/** "Today", "Yesterday", "28 February", or "20 Aug 2025" for a date a year or more ago. */
export function formatRelativeDate(date: CalendarDate, currentDate: CalendarDate): string {
  const dayCount = countDaysBetween(date, currentDate);
  if (dayCount === 0 || dayCount === 1) {
    return i18n.t(dayCount === 0 ? 'track.today' : 'track.yesterday');
  }
  return formatDate(date, dayCount < 365 ? 'dayMonth' : 'short');
}

/** "Yesterday, 20:15". */
export function formatRelativeTime(timestamp: Timestamp, currentDate: CalendarDate): string {
  return i18n.t('track.dayAndTime', {
    day: formatRelativeDate(toCalendarDate(timestamp), currentDate),
    time: formatTimeOfDay(timestamp),
  });
}

/** "+0.6", "−1.2" or "0", in kilograms or pounds. */
export function formatChangeValue(changeKg: number, scale: Scale): string {
  const magnitude = Number((Math.abs(changeKg) / scale.metricFactor).toFixed(1));
  return magnitude === 0 ? '0' : `${changeKg > 0 ? '+' : '−'}${magnitude}`;
}

/** "+8 kg since before pregnancy", or since the first of `points`, which is newest first. */
export function formatTotalChange(
  points: readonly WeightPoint[],
  startingWeightKg: number | null,
  scale: Scale,
): string {
  const [latest, ...earlierPoints] = points;
  const baselineKg = startingWeightKg ?? earlierPoints.at(-1)?.weightKg;
  if (!latest || baselineKg === undefined) {
    return i18n.t('track.weight.firstEntry');
  }
  return i18n.t(
    startingWeightKg === null
      ? 'track.weight.sinceFirstEntry'
      : 'track.weight.sinceBeforePregnancy',
    {
      change: formatChangeValue(latest.weightKg - baselineKg, scale),
      unit: i18n.t(`common.units.${scale.unit}`),
    },
  );
}

/** "11.5–16 kg", or "25–35 lb" in the whole pounds in which the guidance is published. */
export function formatGainRange({ minimumKg, maximumKg }: WeightRange, scale: Scale): string {
  const [minimum, maximum] = [minimumKg, maximumKg].map((gainKg) =>
    scale.unit === 'kg' ? gainKg : Math.round(gainKg / scale.metricFactor),
  );
  const unit = i18n.t(`common.units.${scale.unit}`);
  return i18n.t('track.weight.gainRange', { minimum, maximum, unit });
}

/** The chart's text alternative. `points` is ordered newest first. */
export function formatWeightChartLabel(
  points: readonly WeightPoint[],
  band: GainBand | null,
  scale: Scale,
): string {
  const [latest] = points;
  const first = points.at(-1);
  if (!latest || !first) {
    return i18n.t('track.weight.emptyChartLabel');
  }
  const entriesText = i18n.t('track.weight.chartLabel', {
    count: points.length,
    firstWeight: formatMeasurement(first.weightKg, scale),
    firstWeek: first.week,
    lastWeight: formatMeasurement(latest.weightKg, scale),
    lastWeek: latest.week,
  });
  if (!band) {
    return entriesText;
  }
  const { minimumKg, maximumKg } = getBandRange(band, latest.gestationalDays);
  const rangeText = i18n.t('track.weight.chartRangeLabel', {
    minimum: formatMeasurement(minimumKg, scale),
    maximum: formatMeasurement(maximumKg, scale),
  });
  return `${entriesText} ${rangeText}`;
}
