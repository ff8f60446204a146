import { expect, type Page } from '@playwright/test';

import type { StoredState } from '../../src/store/persistence/collections';
import { buildPreferences, buildPregnancy, TODAY } from '../../test/builders';
import {
  buildContraction,
  buildKickSession,
  buildRunningKickSession,
  buildWeightEntry,
} from '../../test/trackBuilders';
import {
  getButton,
  getVisibleText,
  launchApp,
  openTab,
  pickDate,
  pressButton,
} from '../support/app';
import { launchTool, swipeRow, type TrackTool, typeWeight } from '../support/track';
import type { ScreenStates } from './screenState';

const WEEK_30 = buildPregnancy(206);
const WITH_PHONE = buildPreferences({ maternityUnitPhone: '020 7946 0000' });
const KICK_HISTORY = [765, 2180, 3665].map(buildKickSession);
const WEIGHT_HISTORY = [68, 67.4, 66.6, 66.1, 64.7, 63.6, 62.2, 60.9, 60.3].map((weightKg, index) =>
  buildWeightEntry(index * 19, weightKg),
);
const CONTRACTION_HISTORY = [7, 13.7, 20.6, 27.8].map((minutesAgo, index) =>
  buildContraction(minutesAgo, 58 - index * 4),
);

async function expectText(page: Page, text: string | RegExp) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
}

/** A state that needs only stored data. The pregnancy defaults to week 30. */
function createToolState(tool: TrackTool, stored: Partial<StoredState>, text: string | RegExp) {
  return async (page: Page) => {
    await launchTool(page, tool, { stored: { pregnancies: [WEEK_30], ...stored } });
    await expectText(page, text);
  };
}

function createHubState(options: Parameters<typeof launchApp>[1], buttonName: RegExp) {
  return async (page: Page) => {
    await launchApp(page, options);
    await openTab(page, 'Track');
    await expect(getButton(page, buttonName)).toBeVisible();
  };
}

const openRestoredCount = createToolState(
  'Kicks',
  { kickSessions: KICK_HISTORY, runningKickSession: buildRunningKickSession(12.8, 6) },
  '6 of 10',
);
const openWeight = createToolState('Weight', { weightEntries: WEIGHT_HISTORY }, 'Within range');
const openRestingTimer = createToolState(
  'Contractions',
  { pregnancies: [buildPregnancy(275)], contractions: CONTRACTION_HISTORY },
  'Tap to start',
);

async function openWeightForm(page: Page) {
  await openWeight(page);
  await pressButton(page, 'Add weight');
  await typeWeight(page, '68.2');
}

async function swipeKickRow(page: Page) {
  await openRestoredCount(page);
  await swipeRow(page, page.getByRole('group', { name: /^10 kicks/ }).nth(1));
}

export const trackStates: ScreenStates = {
  'track-hub': createHubState({ scenario: 'week34' }, /to reach 10 kicks$/),
  'track-hub-empty': createHubState(
    { stored: { pregnancies: [buildPregnancy(143)] } },
    /^Weight.*None yet/,
  ),
  'track-hub-contractions': createHubState({ scenario: 'overdue' }, /last contraction$/),
  'track-hub-ended': createHubState({ scenario: 'loss' }, /^Weight.*3 saved/),

  'track-kicks-idle': createToolState('Kicks', {}, 'No counts yet'),
  'track-kicks-early': createToolState(
    'Kicks',
    { pregnancies: [buildPregnancy(143)], preferences: WITH_PHONE },
    /^Counts are unreliable/,
  ),
  async 'track-kicks-running'(page) {
    await launchTool(page, 'Kicks', { scenario: 'week34' });
    await pressButton(page, 'Start');
    await pressButton(page, 'Kick');
    await expectText(page, '1 of 10');
  },
  'track-kicks-restored': openRestoredCount,
  async 'track-kicks-help'(page) {
    await openRestoredCount(page);
    await pressButton(page, 'How to count');
    await expectText(page, /^There is no normal number/);
  },
  async 'track-kicks-reached'(page) {
    const runningKickSession = buildRunningKickSession(19, 9);
    await launchTool(page, 'Kicks', { stored: { pregnancies: [WEEK_30], runningKickSession } });
    await pressButton(page, 'Kick');
    await expectText(page, '10 kicks reached');
  },
  async 'track-kicks-finished-early'(page) {
    await openRestoredCount(page);
    await pressButton(page, 'Finish');
    await expectText(page, 'Count finished');
  },
  async 'track-kicks-advice'(page) {
    const runningKickSession = buildRunningKickSession(110, 7);
    await launchTool(page, 'Kicks', {
      stored: { pregnancies: [WEEK_30], preferences: WITH_PHONE, runningKickSession },
    });
    await page.clock.fastForward('10:00');
    await expectText(page, 'Call your midwife now');
  },
  'track-kicks-row-swiped': swipeKickRow,
  async 'track-kicks-undo'(page) {
    await swipeKickRow(page);
    await pressButton(page, 'Delete');
    await expectText(page, 'Count deleted');
  },
  async 'track-kicks-ended'(page) {
    await launchTool(page, 'Kicks', { scenario: 'birth' });
    await expectText(page, '10 kicks');
  },

  'track-weight-empty': createToolState('Weight', {}, 'No entries yet'),
  'track-weight-band': openWeight,
  'track-weight-no-band': createToolState(
    'Weight',
    {
      pregnancies: [{ ...WEEK_30, heightCm: null, prePregnancyWeightKg: null }],
      weightEntries: WEIGHT_HISTORY,
    },
    'See your recommended range',
  ),
  'track-weight-above': createToolState(
    'Weight',
    { weightEntries: [buildWeightEntry(0, 73.5)] },
    'Above range',
  ),
  'track-weight-below-stones': createToolState(
    'Weight',
    {
      preferences: buildPreferences({ unitSystem: 'stones' }),
      weightEntries: [buildWeightEntry(0, 65.2), ...WEIGHT_HISTORY.slice(4)],
    },
    'Below range',
  ),
  'track-weight-300-entries': createToolState(
    'Weight',
    {
      pregnancies: [buildPregnancy(299)],
      preferences: buildPreferences({ unitSystem: 'pounds', postTermPromptDismissedOn: TODAY }),
      weightEntries: Array.from({ length: 300 }, (_, daysAgo) =>
        buildWeightEntry(daysAgo, 60 + 14 * (1 - daysAgo / 300) ** 1.6 + 0.3 * Math.sin(daysAgo)),
      ),
    },
    'Within range',
  ),
  async 'track-weight-add'(page) {
    await openWeightForm(page);
    await expectText(page, /^You already saved 68 kg/);
  },
  async 'track-weight-edit-stones'(page) {
    const preferences = buildPreferences({ unitSystem: 'stones' });
    await launchTool(page, 'Weight', {
      stored: { pregnancies: [WEEK_30], preferences, weightEntries: WEIGHT_HISTORY },
    });
    await pressButton(page, /, Today, week 30$/);
    await expectText(page, 'Edit weight');
  },
  async 'track-weight-invalid'(page) {
    await openWeightForm(page);
    await typeWeight(page, '682');
    await pickDate(page, 'Date', '2027-01-11');
    await pressButton(page, 'Save');
    await expectText(page, 'Enter a number from 30 kg to 250 kg.');
  },
  async 'track-weight-replace'(page) {
    await openWeightForm(page);
    await pressButton(page, 'Save');
    await expectText(page, 'Replace this entry?');
  },
  async 'track-weight-row-swiped'(page) {
    await openWeight(page);
    await swipeRow(page, page.getByRole('button', { name: /^67.4 kg/ }));
  },

  'track-contractions-idle': createToolState(
    'Contractions',
    { pregnancies: [buildPregnancy(275)] },
    'Start',
  ),
  async 'track-contractions-timing'(page) {
    await openRestingTimer(page);
    await pressButton(page, 'Start contraction');
    await page.clock.fastForward('00:42');
    await expectText(page, 'Tap to stop');
  },
  'track-contractions-resting': openRestingTimer,
  'track-contractions-call': createToolState(
    'Contractions',
    {
      pregnancies: [buildPregnancy(275)],
      preferences: WITH_PHONE,
      contractions: [2, 6, 11].map((minutesAgo) => buildContraction(minutesAgo, 62)),
    },
    /coming every 5 minutes or less/,
  ),
  'track-contractions-preterm': createToolState(
    'Contractions',
    { contractions: CONTRACTION_HISTORY },
    /Regular contractions before 37 weeks/,
  ),
  async 'track-contractions-row-swiped'(page) {
    await openRestingTimer(page);
    await swipeRow(page, page.getByRole('group', { name: /lasted 54 s/ }));
  },
};
