import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  ':is([role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link], button, input, textarea):not([aria-hidden=true] *)';

export function findSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minimumSize) =>
      controls
        .filter(({ offsetWidth }) => offsetWidth > 0)
        .filter(
          ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize,
        )
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `small target ${offsetWidth}×${offsetHeight}: ${ariaLabel ?? textContent}`,
        ),
    MIN_TARGET_SIZE,
  );
}
