import { expect, type Page } from '@playwright/test';

import { getButton, getVisibleText, launchApp, pickDate, pressButton } from '../support/app';
import type { ScreenStates } from './screenState';

const LMP_FIELD = 'First day of your last period';

async function openDates(page: Page) {
  await launchApp(page);
  await pressButton(page, 'Get started');
}

export const onboardingStates: ScreenStates = {
  'onboarding-welcome': async (page) => {
    await launchApp(page);
    await expect(getButton(page, 'Get started')).toBeVisible();
  },
  'onboarding-empty': async (page) => {
    await openDates(page);
    await expect(getButton(page, 'Show my week')).toBeDisabled();
  },
  'onboarding-valid': async (page) => {
    await openDates(page);
    await pickDate(page, LMP_FIELD, '2026-08-20');
    await page.getByLabel('Weight in kilograms').fill('60');
    await page.getByLabel('Height in centimetres').fill('165');
    await expect(getVisibleText(page, 'Week 21, day 3')).toBeVisible();
  },
  'onboarding-future-date': async (page) => {
    await openDates(page);
    await pickDate(page, LMP_FIELD, '2027-08-20');
    await expect(page.getByRole('alert')).toBeVisible();
  },
  'onboarding-invalid-measurements': async (page) => {
    await openDates(page);
    await pickDate(page, LMP_FIELD, '2026-08-20');
    await page.getByRole('radio', { name: 'st, ft' }).click();
    await page.getByLabel('Weight in stones').fill('90');
    await page.getByLabel('Height in feet').fill('5.5');
    await pressButton(page, 'Show my week');
    await expect(page.getByRole('alert')).toHaveCount(2);
  },
};
