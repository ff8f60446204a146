import type { Page } from '@playwright/test';

/** The multiplier of the largest iOS accessibility text size. */
const LARGEST_FONT_SCALE = 3.57;

/**
 * Scales text as a phone would. The browser renderer ignores the system text size, so this reads
 * each element's `allowFontScaling` and `maxFontSizeMultiplier` from its React props.
 */
export async function enlargeText(page: Page) {
  await page.evaluate((largestScale) => {
    function getFontScale(element: Element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))!;
      let fiber = Reflect.get(element, fiberKey)?.return;
      for (; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) {
          return 1;
        }
        if (props?.maxFontSizeMultiplier) {
          return Math.min(props.maxFontSizeMultiplier, largestScale);
        }
      }
      return largestScale;
    }

    const sizes = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')].map(
      (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, scale: getFontScale(element) };
      },
    );
    for (const { element, fontSize, lineHeight, scale } of sizes) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, LARGEST_FONT_SCALE);
}
