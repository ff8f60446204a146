import { expect, test } from '@playwright/test';

import { buildPregnancy } from '../../test/builders';
import {
  getButton,
  getVisibleText,
  launchApp,
  openTab,
  pressButton,
  readStored,
  relaunchApp,
} from '../support/app';

test('acceptance check 9: skipping every step saves a finished session', async ({ page }) => {
  await launchApp(page, { stored: { pregnancies: [buildPregnancy(143)] } });
  await openTab(page, 'Exercise');
  await expect(page.getByRole('radio', { name: 'Basic' })).toBeChecked();
  await pressButton(page, /^Ease your back/);
  await pressButton(page, 'Start routine');
  await pressButton(page, 'I understand, let’s start');

  for (let stepNumber = 1; stepNumber <= 6; stepNumber++) {
    await expect(getVisibleText(page, `Step ${stepNumber} of 6`)).toBeVisible();
    await pressButton(page, 'Skip');
  }

  await expect
    .poll(() => readStored(page, 'exerciseSessions'))
    .toMatchObject([{ routineId: 'ease-your-back', completedSteps: 0, finished: true }]);
  await relaunchApp(page);
  await openTab(page, 'Exercise');
  await expect(getButton(page, /^Ease your back.*Done today/)).toBeVisible();
});

test('opening “When to call your midwife” pauses the routine', async ({ page }) => {
  await launchApp(page, { scenario: 'week21' });
  await openTab(page, 'Exercise');
  await pressButton(page, /^Ease your back/);
  await pressButton(page, 'Start routine');

  await pressButton(page, 'When to call your midwife');
  await expect(getButton(page, 'Back')).toBeVisible();
  await page.clock.fastForward('05:00');
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Step 1 of 6')).toBeVisible();
  await expect(getButton(page, 'Resume')).toBeVisible();
});
