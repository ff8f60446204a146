import { addCalendarDays } from '../src/domain/calendarDate';
import type { EndReason, Pregnancy } from '../src/domain/pregnancy';
import { toPregnancyDates } from '../src/domain/pregnancyDates';

/** The date on which tests run unless they set their own clock. */
export const TODAY = '2027-01-10';
/** 09:00 local time on `TODAY`. */
export const NOW = new Date(`${TODAY}T09:00:00`);

/** Returns an active pregnancy that is `gestationalDays` along on `TODAY`. */
export function buildPregnancy(
  gestationalDays: number,
  overrides: Partial<Pregnancy> = {},
): Pregnancy {
  return {
    id: 'pregnancy-1',
    ...toPregnancyDates('lmp', addCalendarDays(TODAY, -gestationalDays)),
    pregnancyStatus: 'active',
    endReason: null,
    endedOn: null,
    prePregnancyWeightKg: 60,
    heightCm: 165,
    createdAt: NOW.toISOString(),
    updatedAt: NOW.toISOString(),
    ...overrides,
  };
}

/** Returns a pregnancy that ended on `TODAY`. */
export function buildEndedPregnancy(gestationalDays: number, endReason: EndReason): Pregnancy {
  return buildPregnancy(gestationalDays, { pregnancyStatus: 'ended', endReason, endedOn: TODAY });
}

export function buildPreferences(overrides = {}) {
  return {
    unitSystem: 'metric' as const,
    maternityUnitPhone: null,
    postTermPromptDismissedOn: null,
    ...overrides,
  };
}
