import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, launchApp, openTab, pressButton } from './app';

export type TrackTool = 'Kicks' | 'Weight' | 'Contractions';

export async function openTool(page: Page, tool: TrackTool) {
  await openTab(page, 'Track');
  await pressButton(page, new RegExp(`^${tool}\\b`));
}

export async function launchTool(
  page: Page,
  tool: TrackTool,
  options: Parameters<typeof launchApp>[1],
) {
  await launchApp(page, options);
  await openTool(page, tool);
}

/** Swipes `row` to the left until its Delete button shows. */
export async function swipeRow(page: Page, row: Locator) {
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 150, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(getButton(page, 'Delete')).toBeVisible();
}

export function getWeightInput(page: Page, unitName = 'kilograms') {
  return page.getByRole('textbox', { name: `Weight in ${unitName}` });
}
