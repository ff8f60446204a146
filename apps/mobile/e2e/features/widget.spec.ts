import { expect, type Page, test } from '@playwright/test';

import { WIDGET_TIMELINE_KEY } from '../../dev/standIns/widgetBridge';
import { buildPregnancy, TODAY } from '../../test/builders';
import { selectWidgetEntry } from '../../test/selectWidgetEntry';
import { pressButton, readStored, relaunchApp } from '../support/app';
import { getWidgetPreview, openWidgetSettings } from '../support/widget';

async function readTodayEntry(page: Page) {
  const json = await page.evaluate((key) => localStorage.getItem(key), WIDGET_TIMELINE_KEY);
  return json && selectWidgetEntry(JSON.parse(json), TODAY);
}

test('acceptance check 5: the widget shows week 15 without days remaining', async ({ page }) => {
  await openWidgetSettings(page, { pregnancies: [buildPregnancy(100)] });
  await expect(getWidgetPreview(page, 'Small')).toContainText('180 days left');

  await page.getByRole('switch', { name: 'Show days remaining' }).click();

  for (const size of ['Small', 'Medium'] as const) {
    await expect(getWidgetPreview(page, size)).toContainText(/Week 15\s*\+ 2 days/);
    await expect(getWidgetPreview(page, size)).not.toContainText('left');
  }
  await expect
    .poll(() => readTodayEntry(page))
    .toMatchObject({
      title: 'Week 15',
      subtitle: '+ 2 days',
      week: { small: { countdown: null }, medium: { countdown: null } },
    });
});

test('the widget colour survives a restart', async ({ page }) => {
  await openWidgetSettings(page, { pregnancies: [buildPregnancy(100)] });
  await page.getByRole('radio', { name: 'Honey' }).click();
  await expect.poll(() => readStored(page, 'widgetSettings')).toMatchObject({ colour: 'honey' });

  await relaunchApp(page);
  await pressButton(page, 'Settings');

  await expect(page.getByRole('radio', { name: 'Honey' })).toBeChecked();
});
