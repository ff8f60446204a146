import { expect, type Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios/loadScenario';
import { buildPregnancy } from '../../test/builders';
import { getButton, getVisibleText, launchApp, openTab, pressButton } from '../support/app';
import type { ScreenStates } from './screenState';

const STEP_COUNT = 6;

async function openLevel(page: Page, level: string, scenario: ScenarioName = 'week21') {
  await launchApp(page, { scenario });
  await openTab(page, 'Exercise');
  await page.getByRole('radio', { name: level }).click();
  await expect(page.getByRole('radio', { name: level })).toBeChecked();
}

async function playToStep(page: Page, stepNumber: number) {
  await openLevel(page, 'Basic');
  await pressButton(page, /^Ease your back/);
  await pressButton(page, 'Start routine');
  for (let currentNumber = 1; currentNumber < stepNumber; currentNumber++) {
    await expect(getVisibleText(page, `Step ${currentNumber} of ${STEP_COUNT}`)).toBeVisible();
    await page.clock.fastForward('02:00');
  }
}

async function playIntoSecondStep(page: Page) {
  await playToStep(page, 2);
  await expect(getVisibleText(page, `Step 2 of ${STEP_COUNT}`)).toBeVisible();
  await page.clock.fastForward('00:20');
}

export const exerciseStates: ScreenStates = {
  'exercise-basic': (page) => openLevel(page, 'Basic'),
  'exercise-intermediate': (page) => openLevel(page, 'Intermediate'),
  'exercise-advanced': (page) => openLevel(page, 'Advanced'),
  'exercise-after-birth': (page) => openLevel(page, 'Basic', 'birth'),
  'exercise-after-loss': (page) => openLevel(page, 'Basic', 'loss'),
  'exercise-overview': async (page) => {
    await openLevel(page, 'Intermediate', 'birth');
    await pressButton(page, /^Rebuild your core/);
    await expect(getButton(page, 'Start routine')).toBeVisible();
  },
  'exercise-safety-note': async (page) => {
    await launchApp(page, { stored: { pregnancies: [buildPregnancy(143)] } });
    await openTab(page, 'Exercise');
    await pressButton(page, 'Start Breathe and unwind');
    await pressButton(page, 'Start routine');
    await expect(page.getByRole('dialog', { name: 'Before you start' })).toBeVisible();
  },
  'exercise-playing': async (page) => {
    await playIntoSecondStep(page);
    await expect(getButton(page, 'Pause')).toBeVisible();
  },
  'exercise-paused': async (page) => {
    await playIntoSecondStep(page);
    await pressButton(page, 'Pause');
    await expect(getButton(page, 'Resume')).toBeVisible();
  },
  'exercise-stop-signs': async (page) => {
    await playIntoSecondStep(page);
    await pressButton(page, 'Stop signs');
    await expect(page.getByRole('dialog', { name: 'Stop signs' })).toBeVisible();
  },
  'exercise-stop-question': async (page) => {
    await playIntoSecondStep(page);
    await pressButton(page, 'Stop');
    await expect(page.getByRole('dialog', { name: 'Stop this routine?' })).toBeVisible();
  },
  'exercise-finished': async (page) => {
    await playToStep(page, STEP_COUNT + 1);
    await expect(getVisibleText(page, 'Lovely work')).toBeVisible();
  },
};
