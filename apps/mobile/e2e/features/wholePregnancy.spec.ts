import { expect, type Page, test } from '@playwright/test';

import { addCalendarDays } from '../../src/domain/calendarDate';
import { TODAY } from '../../test/builders';
import {
  getButton,
  getVisibleText,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  relaunchApp,
} from '../support/app';
import { addPhoto, getTiles } from '../support/photos';
import { openTool, typeWeight } from '../support/track';

const LMP_FIELD = 'First day of your last period';
/** The scenarios begin on day 28, which is week 5. */
const LMP_DATE = addCalendarDays(TODAY, -28);

test.describe.configure({ timeout: 240_000 });

async function reopenOnDay(page: Page, gestationalDay: number) {
  await page.clock.setSystemTime(`${addCalendarDays(LMP_DATE, gestationalDay)}T09:00:00`);
  await relaunchApp(page);
}

async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

async function addWeight(page: Page, kilograms: string) {
  await openTab(page, 'Track');
  await pressButton(page, 'Add weight');
  await typeWeight(page, kilograms);
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Weight saved')).toBeVisible();
}

async function addUploadedPhoto(page: Page) {
  await openTab(page, 'Photos');
  await addPhoto(page);
  await expect(getTiles(page, 'Uploaded')).toHaveCount(1);
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Get started');
  await pickDate(page, LMP_FIELD, LMP_DATE);
  await page.getByLabel('Weight in kilograms').fill('60');
  await page.getByLabel('Height in centimetres').fill('165');
  await pressButton(page, 'Show my week');
  await expectHeading(page, 'Week 5, day 0');
});

test('from week 5 to a birth and a second pregnancy', async ({ page }) => {
  await test.step('week 21: a photo', async () => {
    await reopenOnDay(page, 143);
    await expectHeading(page, 'Week 21, day 3');
    await addUploadedPhoto(page);
  });

  await test.step('week 30: a weight', async () => {
    await reopenOnDay(page, 206);
    await addWeight(page, '68,5');
    await expect(getVisibleText(page, 'Week 30 · 68.5 kg')).toBeVisible();
  });

  await test.step('week 33: a count left running gives its advice at the next launch', async () => {
    await reopenOnDay(page, 224);
    await openTool(page, 'Kicks');
    await pressButton(page, 'Start');
    await pressButton(page, 'Kick');
    await reopenOnDay(page, 225);
    await expectHeading(page, 'Call your midwife now');
    await pressButton(page, 'I understand');
    await expectHeading(page, 'Week 33, day 1');
  });

  await test.step('overdue: contractions 4 minutes apart', async () => {
    await reopenOnDay(page, 283);
    await expect(getVisibleText(page, 'Overdue by 3 days')).toBeVisible();
    await pressButton(page, 'Contractions');
    for (let index = 0; index < 3; index++) {
      await page.clock.fastForward('03:00');
      await pressButton(page, 'Start contraction');
      await page.clock.fastForward('01:00');
      await pressButton(page, 'Stop contraction');
    }
    await expect(getVisibleText(page, 'Call your midwife now')).toBeVisible();
  });

  await test.step('the birth', async () => {
    await reopenOnDay(page, 284);
    await pressButton(page, 'Baby is here');
    await expectHeading(page, 'Pregnancy complete');
    await pressButton(page, /^Guides for new parents/);
    await expectHeading(page, 'New parents and partners');
  });

  await test.step('a second pregnancy starts with no weights', async () => {
    await reopenOnDay(page, 900);
    await pressButton(page, 'Settings');
    await pressButton(page, 'Start a new pregnancy');
    await pickDate(page, LMP_FIELD, addCalendarDays(LMP_DATE, 858));
    await pressButton(page, 'Show my week');
    await expectHeading(page, 'Week 7, day 0');
    await openTool(page, 'Weight');
    await expect(getVisibleText(page, 'No entries yet')).toBeVisible();
  });

  await test.step('the first pregnancy keeps its weight and its photo', async () => {
    await relaunchApp(page);
    await pressButton(page, 'Settings');
    await pressButton(page, 'December 2026 to September 2027');
    await pressButton(page, 'Weight');
    await expect(getVisibleText(page, 'Week 30 · 68.5 kg')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Photo diary');
    await expect(getTiles(page, 'Uploaded')).toHaveCount(1);
  });
});

test('from week 5 to a loss', async ({ page }) => {
  await test.step('week 10: a photo and a weight', async () => {
    await reopenOnDay(page, 65);
    await addUploadedPhoto(page);
    await reopenOnDay(page, 66);
    await addWeight(page, '61');
  });

  await test.step('week 12: she records the loss', async () => {
    await reopenOnDay(page, 80);
    await pressButton(page, 'Settings');
    await pressButton(page, 'End pregnancy tracking');
    await pressButton(page, 'I’ve had a loss');
    await expectHeading(page, 'We’re so sorry');
  });

  await test.step('on the due date no tab shows a week, size or countdown', async () => {
    await reopenOnDay(page, 280);
    for (const tab of ['Guides', 'Exercise', 'Track', 'Photos', 'Today']) {
      await openTab(page, tab);
      await expect(page.getByRole('tab', { name: tab })).toHaveAttribute('aria-selected', 'true');
      await expect(
        getVisibleText(page, /week \d|size of|days left|due today|overdue|complete/i),
      ).toHaveCount(0);
    }
  });

  await test.step('her photos show only when she asks', async () => {
    await openTab(page, 'Photos');
    await expect(getButton(page, 'Show my photos')).toBeVisible();
    await expect(getTiles(page)).toHaveCount(0);
    await pressButton(page, 'Show my photos');
    await expect(getTiles(page)).toHaveCount(1);
  });

  await test.step('her history is one tap from Home', async () => {
    await openTab(page, 'Today');
    await pressButton(page, /^Your history/);
    await pressButton(page, 'Weight');
    await expect(page.getByRole('group', { name: /^61 kg/ })).toBeVisible();
  });
});
