import { expect, type Page, test } from '@playwright/test';

import { buildPregnancy } from '../../test/builders';
import { getButton, launchApp, pressButton } from '../support/app';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test.beforeEach(({ page }) => launchApp(page, { stored: { pregnancies: [buildPregnancy(133)] } }));

test('acceptance check 4: the strip and the arrow change week, and return', async ({ page }) => {
  await pressButton(page, 'Week 25');
  await pressButton(page, 'Next week');
  await expect(getHeading(page, 'Week 26')).toBeVisible();

  await pressButton(page, 'Back to current week');

  await expect(getHeading(page, 'Week 20')).toBeVisible();
});

test('Back returns to Home after several week changes', async ({ page }) => {
  await pressButton(page, 'Next week');
  await pressButton(page, 'Next week');

  await pressButton(page, 'Back');

  await expect(getHeading(page, 'Week 20, day 0')).toBeVisible();
});

test('the strip is scrolled to the current week', async ({ page }) => {
  await expect(getButton(page, 'Week 20, current week')).toBeInViewport({ ratio: 1 });
});

test('Home moves to the next day at midnight', async ({ page }) => {
  await page.clock.fastForward('15:00:00');

  await expect(getHeading(page, 'Week 20, day 1')).toBeVisible();
});
