import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
  toTimestamp,
} from '../../src/domain/calendarDate';
import { type Contraction, TERM_START_DAY } from '../../src/domain/contraction';
import { getDateOfGestationalDay, getGestation } from '../../src/domain/gestation';
import {
  addKick,
  createKickSession,
  type KickSession,
  RELIABLE_COUNT_START_DAY,
  TARGET_KICK_COUNT,
} from '../../src/domain/kickSession';
import type { Pregnancy } from '../../src/domain/pregnancy';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/timeSpan';
import type { WeightEntry } from '../../src/domain/weightEntry';
import { getBandRange, getGainBand } from '../../src/domain/weightGain';
import type { StoredState } from '../../src/store/persistence/collections';

const KICK_SESSION_MINUTES = [18, 24, 21, 27, 16, 23, 19, 22, 26, 17];
/** Where each weight lies in the band, from 0 (its lower edge) to 1. */
const BAND_FRACTIONS = [0.4, 0.55, 0.35, 0.5, 0.6, 0.3];
const WEIGHING_INTERVAL_DAYS = 14;
const FIRST_WEIGHING_DAY = 42;
const CONTRACTIONS = [
  { minutesAgo: 3, seconds: 58 },
  { minutesAgo: 9.7, seconds: 54 },
  { minutesAgo: 16.6, seconds: 49 },
  { minutesAgo: 23.8, seconds: 46 },
  { minutesAgo: 31.3, seconds: 51 },
  { minutesAgo: 40.1, seconds: 42 },
];

export function createTrackHistory(pregnancy: Pregnancy): Partial<StoredState> {
  const { gestationalDays } = getGestation(pregnancy.dueDate, toCalendarDate(Date.now()));
  return {
    kickSessions: gestationalDays >= RELIABLE_COUNT_START_DAY ? createKickSessions() : [],
    weightEntries: createWeightEntries(pregnancy, gestationalDays),
    contractions: gestationalDays >= TERM_START_DAY ? createContractions() : [],
  };
}

/** One count on each of the last evenings. */
function createKickSessions(): KickSession[] {
  return KICK_SESSION_MINUTES.map((minutes, index) => {
    const date = addCalendarDays(toCalendarDate(Date.now()), -index - 1);
    const startTime = parseCalendarDate(date).getTime() + 20 * HOUR_MS + minutes * MINUTE_MS;
    let session = createKickSession(`demo-kicks-${index}`, startTime);
    for (let count = 1; count <= TARGET_KICK_COUNT; count++) {
      session = addKick(session, startTime + (minutes * MINUTE_MS * count) / TARGET_KICK_COUNT);
    }
    return session;
  });
}

function createWeightEntries(pregnancy: Pregnancy, gestationalDays: number): WeightEntry[] {
  const band = getGainBand(pregnancy);
  const entries: WeightEntry[] = [];
  for (
    let day = gestationalDays - 1;
    band && day >= FIRST_WEIGHING_DAY;
    day -= WEIGHING_INTERVAL_DAYS
  ) {
    const { minimumKg, maximumKg } = getBandRange(band, day);
    const fraction = BAND_FRACTIONS[entries.length % BAND_FRACTIONS.length] ?? 0;
    entries.push({
      id: `demo-weight-${day}`,
      date: getDateOfGestationalDay(pregnancy.dueDate, day),
      weightKg: Number((minimumKg + (maximumKg - minimumKg) * fraction).toFixed(1)),
    });
  }
  return entries;
}

function createContractions(): Contraction[] {
  return CONTRACTIONS.map(({ minutesAgo, seconds }, index) => {
    const startTime = Date.now() - minutesAgo * MINUTE_MS;
    return {
      id: `demo-contraction-${index}`,
      startedAt: toTimestamp(startTime),
      endedAt: toTimestamp(startTime + seconds * SECOND_MS),
    };
  });
}
