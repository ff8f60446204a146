import { expect } from '@playwright/test';

import type { Pregnancy } from '../../src/domain/pregnancy';
import { DEFAULT_WIDGET_SETTINGS, type WidgetSettings } from '../../src/domain/widgetSettings';
import { buildEndedPregnancy, buildPregnancy } from '../../test/builders';
import { pressButton } from '../support/app';
import { getWidgetPreview, openWidgetSettings } from '../support/widget';
import type { ScreenStates } from './screenState';

function createPreviewState(
  pregnancy: Pregnancy,
  settings: Partial<WidgetSettings>,
  expectedLabel: RegExp,
): ScreenStates[string] {
  return async (page) => {
    await openWidgetSettings(page, {
      pregnancies: [pregnancy],
      widgetSettings: { ...DEFAULT_WIDGET_SETTINGS, ...settings },
    });
    await expect(getWidgetPreview(page, 'Medium')).toHaveAccessibleName(expectedLabel);
  };
}

export const widgetStates: ScreenStates = {
  'widget-default': createPreviewState(buildPregnancy(143), {}, /Week 21 \+ 3 days/),
  'widget-options-off': createPreviewState(
    buildPregnancy(143),
    { colour: 'sage', showDaysLeft: false, showBabySize: false },
    /pregnant$/,
  ),
  'widget-overdue': createPreviewState(
    buildPregnancy(290),
    { colour: 'honey' },
    /Overdue by 10 days/,
  ),
  'widget-complete': createPreviewState(
    buildEndedPregnancy(278, 'birth'),
    { colour: 'rose' },
    /Pregnancy complete/,
  ),
  'widget-loss': createPreviewState(
    buildEndedPregnancy(80, 'loss'),
    { colour: 'midnight' },
    /: Tenmoons$/,
  ),
  'widget-instructions': async (page) => {
    await openWidgetSettings(page, { pregnancies: [buildPregnancy(143)] });
    await pressButton(page, 'How to add the widget');
    await expect(page.getByRole('heading', { name: 'Add the widget' })).toBeVisible();
  },
};
