import { expect, type Page, test } from '@playwright/test';

import { getVisibleText } from '../support/app';
import { getTiles, openDemoDiary } from '../support/photos';

const SCREEN_WIDTH = 390;
const TOUCH_Y = 400;
const MOVE_COUNT = 20;

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openDemoDiary(page);
  await getTiles(page).first().click();
  await expect(getVisibleText(page, '1 of 9')).toBeVisible();
});

/** Moves one finger for each of `paths`, horizontally from `startX` to `endX`. */
async function dragFingers(page: Page, ...paths: [startX: number, endX: number][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / MOVE_COUNT,
        y: TOUCH_Y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function measureFirstPhoto(page: Page) {
  const pager = page.getByRole('img', { name: /^Photo from/ });
  const { x, width } = (await pager.locator('img').first().boundingBox())!;
  return { x, scale: width / SCREEN_WIDTH };
}

const getScale = async (page: Page) => (await measureFirstPhoto(page)).scale;

test('a swipe turns the page', async ({ page }) => {
  await dragFingers(page, [340, 40]);

  await expect(getVisibleText(page, '2 of 9')).toBeVisible();
});

test('a drag after a double tap moves the zoomed photo and keeps the page', async ({ page }) => {
  await page.mouse.dblclick(SCREEN_WIDTH / 2, TOUCH_Y);
  await expect.poll(() => getScale(page)).toBe(2.5);

  await dragFingers(page, [340, 40]);

  await expect.poll(async () => (await measureFirstPhoto(page)).x).toBeLessThan(-500);
  await expect(getVisibleText(page, '1 of 9')).toBeVisible();
});

test('a pinch zooms in on the point between the fingers', async ({ page }) => {
  const focalX = 130;

  await dragFingers(page, [focalX - 30, focalX - 120], [focalX + 30, focalX + 120]);

  await expect.poll(() => getScale(page)).toBeGreaterThan(2);
  const { x, scale } = await measureFirstPhoto(page);
  expect(Math.abs(x + focalX * scale - focalX)).toBeLessThan(15);
});

test('a pinch that ends near the full photo returns to it', async ({ page }) => {
  await dragFingers(page, [95, 75], [295, 315]);

  await expect.poll(() => measureFirstPhoto(page)).toEqual({ x: 0, scale: 1 });
});

test('a pinch keeps the page when both fingers drift sideways', async ({ page }) => {
  await dragFingers(page, [200, 10], [385, 110]);

  await expect.poll(() => measureFirstPhoto(page)).toEqual({ x: 0, scale: 1 });
  await expect(getVisibleText(page, '1 of 9')).toBeVisible();
});
