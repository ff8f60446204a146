import { expect, type Page } from '@playwright/test';

import { buildEndedPregnancy, buildPregnancy } from '../../test/builders';
import { getButton, launchApp, pickDate, pressButton } from '../support/app';
import type { ScreenStates } from './screenState';

async function openSettings(page: Page, pregnancy = buildPregnancy(143)) {
  await launchApp(page, { stored: { pregnancies: [pregnancy] } });
  await pressButton(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

export const settingsStates: ScreenStates = {
  'settings-top': (page) => openSettings(page),
  'settings-date-error': async (page) => {
    await openSettings(page);
    await pressButton(page, /^Due date/);
    await pickDate(page, 'Your due date', '2027-01-02');
    await expect(page.getByRole('alert')).toBeVisible();
  },
  'settings-weight-in-stones': async (page) => {
    await openSettings(page);
    await page.getByRole('radio', { name: 'st, ft' }).click();
    await pressButton(page, /^Weight before pregnancy/);
    await expect(page.getByLabel('Weight before pregnancy in stones')).toHaveValue('9');
  },
  'settings-phone-error': async (page) => {
    await openSettings(page);
    await pressButton(page, /^Maternity unit/);
    await page.getByLabel('Phone number').fill('ward 4');
    await pressButton(page, 'Save');
    await expect(page.getByRole('alert')).toBeVisible();
  },
  'settings-end-tracking': async (page) => {
    await openSettings(page);
    await pressButton(page, 'End pregnancy tracking');
    await expect(getButton(page, 'I’d rather not say')).toBeVisible();
  },
  'settings-about': async (page) => {
    await openSettings(page);
    await pressButton(page, 'Privacy and credits');
    await expect(page.getByRole('heading', { name: 'Credits', exact: true })).toBeVisible();
  },
  'settings-ended': (page) => openSettings(page, buildEndedPregnancy(282, 'birth')),
  'settings-history': async (page) => {
    await openSettings(page, buildEndedPregnancy(282, 'birth'));
    await pressButton(page, 'April 2026 to January 2027');
    await expect(getButton(page, 'Kick counts')).toBeVisible();
  },
  'settings-corrupt-storage': async (page) => {
    await page.addInitScript(() => localStorage.setItem('tenmoons.preferences', '{'));
    await launchApp(page, { stored: { pregnancies: [buildPregnancy(143)] } });
    await expect(page.getByRole('alert')).toContainText('Your settings couldn’t be read');
  },
};
