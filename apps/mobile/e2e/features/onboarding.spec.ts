import { expect, test } from '@playwright/test';

import { addCalendarDays } from '../../src/domain/calendarDate';
import { TODAY } from '../../test/builders';
import {
  getButton,
  getVisibleText,
  launchApp,
  pickDate,
  pressButton,
  relaunchApp,
} from '../support/app';

const LMP_FIELD = 'First day of your last period';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Get started');
});

test('acceptance check 1: a last period 70 days ago opens week 11, day 0', async ({ page }) => {
  await pickDate(page, LMP_FIELD, addCalendarDays(TODAY, -70));
  await pressButton(page, 'Show my week');

  await expect(page.getByRole('heading', { name: 'Week 11, day 0' })).toBeVisible();
  await expect(getVisibleText(page, 'Due 8 August 2027')).toBeVisible();
  await expect(getVisibleText(page, '210 days left')).toBeVisible();
});

test('acceptance check 2: a due date in 100 days opens week 26, day 5', async ({ page }) => {
  await page.getByRole('radio', { name: 'Due date' }).click();
  await pickDate(page, 'Your due date', addCalendarDays(TODAY, 100));
  await pressButton(page, 'Show my week');

  await expect(page.getByRole('heading', { name: 'Week 26, day 5' })).toBeVisible();
});

test('acceptance check 3: a last period in the future blocks saving', async ({ page }) => {
  await pickDate(page, LMP_FIELD, addCalendarDays(TODAY, 1));

  await expect(page.getByRole('alert')).toContainText('This date is in the future');
  await expect(getButton(page, 'Show my week')).toBeDisabled();
});

test('a later launch opens on that day’s week', async ({ page }) => {
  await pickDate(page, LMP_FIELD, addCalendarDays(TODAY, -70));
  await pressButton(page, 'Show my week');
  await expect(getButton(page, 'Settings')).toBeVisible();

  await page.clock.setSystemTime(new Date('2027-01-18T09:00:00'));
  await relaunchApp(page);

  await expect(page.getByRole('heading', { name: 'Week 12, day 1' })).toBeVisible();
});
