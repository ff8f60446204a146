import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, launchApp, openTab, pressButton } from './app';
import { getDevTools, waitForTransitions } from './display';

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
  await row.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
  await row.hover();
  await page.mouse.wheel(0, 120);
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 150, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(getButton(page, 'Delete')).toBeVisible();
}

/** Drags `row` to the left and cancels the touch, as a system gesture or an incoming call does. */
export async function cancelRowSwipe(page: Page, row: Locator) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const devTools = await getDevTools(page);
  for (const offset of [0, 20, 40, 60]) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: offset === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width - 30 - offset, y: y + height / 2 }],
    });
  }
  await expect(getButton(page, 'Delete')).toBeVisible();
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await expect(getButton(page, 'Delete')).toBeHidden();
}

export async function typeWeight(page: Page, text: string) {
  const input = page.getByRole('textbox', { name: 'Weight in kilograms' });
  // Focusing the input while the sheet is rising would scroll the sheet's container.
  await input.waitFor();
  await waitForTransitions(page);
  await input.fill(text);
  await input.blur();
}
