import { test } from '@playwright/test';

import { screenStates } from './states';
import { saveScreenshot, waitForTransitions } from './support/display';

for (const [name, openState] of Object.entries(screenStates)) {
  test(name, async ({ page }) => {
    await openState(page);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForTransitions(page);
      await saveScreenshot(page, `screenshots/${name}.${colorScheme}`);
    }
  });
}
