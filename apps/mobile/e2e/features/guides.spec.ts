import { expect, test } from '@playwright/test';

import { buildPregnancy } from '../../test/builders';
import { getButton, getVisibleText, launchApp, openTab, pressButton } from '../support/app';

test.beforeEach(async ({ page }) => {
  await launchApp(page, { stored: { pregnancies: [buildPregnancy(143)] } });
  await openTab(page, 'Guides');
});

test('a typed search opens an article and is still there on return', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('C-Section');
  await pressButton(page, /^Caesarean birth/);
  await expect(page.getByRole('heading', { name: 'Caesarean birth', exact: true })).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page.getByRole('searchbox')).toHaveValue('C-Section');
});

test('a week result opens Week Detail, and Back reaches Home', async ({ page }) => {
  await page.getByRole('searchbox').fill('week 30');
  await pressButton(page, /^Week 30 /);
  await expect(getVisibleText(page, 'Guides for week 30')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true');

  await pressButton(page, 'Back');

  await expect(getButton(page, 'Settings')).toBeVisible();
});
