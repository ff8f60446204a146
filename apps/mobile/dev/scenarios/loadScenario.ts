import { addCalendarDays, toCalendarDate, toTimestamp } from '../../src/domain/calendarDate';
import type { EndReason, Pregnancy } from '../../src/domain/pregnancy';
import { toPregnancyDates } from '../../src/domain/pregnancyDates';
import type { AppServices } from '../../src/services/appServices';
import { COLLECTION_NAMES, type StoredState } from '../../src/store/persistence/collections';
import { getStorageKey, serializeCollection } from '../../src/store/persistence/storageFormat';
import { createExerciseHistory } from './exerciseHistory';
import { createPhotoHistory } from './photoHistory';
import { createTrackHistory } from './trackHistory';

interface Scenario {
  title: string;
  pregnancy?: { gestationalDays: number; endReason?: EndReason };
}

export const SCENARIOS = {
  new: { title: 'New user' },
  week21: { title: 'Week 21, with history', pregnancy: { gestationalDays: 143 } },
  week34: { title: 'Week 34, with history', pregnancy: { gestationalDays: 234 } },
  overdue: { title: 'Overdue', pregnancy: { gestationalDays: 283 } },
  birth: { title: 'Ended by birth', pregnancy: { gestationalDays: 285, endReason: 'birth' } },
  loss: { title: 'Ended by loss', pregnancy: { gestationalDays: 80, endReason: 'loss' } },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string | null): name is ScenarioName {
  return name !== null && Object.hasOwn(SCENARIOS, name);
}

/** Replaces the stored data with the demo data of scenario `name`, dated relative to today. */
export async function loadScenario(name: ScenarioName, services: AppServices): Promise<void> {
  const scenario: Scenario = SCENARIOS[name];
  await services.storage.removeMany(COLLECTION_NAMES.map(getStorageKey));
  await services.photoFiles.removeAll();
  if (!scenario.pregnancy) {
    return;
  }
  const pregnancy = createPregnancy(scenario.pregnancy);
  const state: Partial<StoredState> = {
    pregnancies: [pregnancy],
    ...createTrackHistory(pregnancy),
    ...createExerciseHistory(),
    ...(await createPhotoHistory(pregnancy, services)),
  };
  const entries = COLLECTION_NAMES.filter((collectionName) => collectionName in state).map(
    (collectionName) => [
      getStorageKey(collectionName),
      serializeCollection(collectionName, state[collectionName]),
    ],
  );
  await services.storage.setMany(Object.fromEntries(entries));
}

function createPregnancy({
  gestationalDays,
  endReason,
}: NonNullable<Scenario['pregnancy']>): Pregnancy {
  const today = toCalendarDate(Date.now());
  return {
    id: 'demo-pregnancy',
    ...toPregnancyDates('lmp', addCalendarDays(today, -gestationalDays)),
    pregnancyStatus: endReason ? 'ended' : 'active',
    endReason: endReason ?? null,
    endedOn: endReason ? today : null,
    prePregnancyWeightKg: 60,
    heightCm: 165,
    createdAt: toTimestamp(Date.now()),
    updatedAt: toTimestamp(Date.now()),
  };
}
