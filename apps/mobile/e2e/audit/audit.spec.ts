import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { screenStates } from '../states';
import { saveScreenshot, setSafeArea, waitForTransitions } from '../support/display';
import { enlargeText } from './enlargeText';
import { findSmallTargets } from './findSmallTargets';
import { findTextFaults } from './findTextFaults';

const PHONES = [
  { width: 430, height: 932, top: 59, bottom: 34 },
  { width: 320, height: 568, top: 20, bottom: 0 },
];

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // The browser keeps covered screens in the page and the tab order; a phone does neither.
    .exclude('[aria-hidden=true]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

async function checkLayout(page: Page, stateName: string, layoutName: string) {
  await waitForTransitions(page);
  const faults = [...(await findSmallTargets(page)), ...(await findTextFaults(page))];
  expect.soft(faults, layoutName).toEqual([]);
  await saveScreenshot(page, `audit/${stateName}.${layoutName}`);
}

for (const [name, openState] of Object.entries(screenStates)) {
  test(name, async ({ page }) => {
    await openState(page);
    await checkLayout(page, name, '390');

    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      expect.soft(await findAxeViolations(page), `axe, ${colorScheme}`).toEqual([]);
    }

    for (const { width, height, top, bottom } of PHONES) {
      await page.setViewportSize({ width, height });
      await setSafeArea(page, { top, bottom });
      await checkLayout(page, name, String(width));
    }

    await enlargeText(page);
    await checkLayout(page, name, '320-largest-text');
  });
}
