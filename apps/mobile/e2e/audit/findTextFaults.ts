import type { Page } from '@playwright/test';

/** Describes each word that is split across lines, clipped, or drawn over another word. */
export function findTextFaults(page: Page) {
  return page.evaluate(() => {
    const TOLERANCE = 2;

    function getAncestors(element: Element | null): Element[] {
      return element ? [element, ...getAncestors(element.parentElement)] : [];
    }

    function isScrollable(overflow: string) {
      return overflow === 'auto' || overflow === 'scroll';
    }

    /** Glyphs fill about the middle half of a line box. */
    function getInkBox({ left, right, top, bottom, height }: DOMRect) {
      return { left, right, top: top + height / 4, bottom: bottom - height / 4 };
    }

    function isClipped(box: ReturnType<typeof getInkBox>, ancestors: Element[]) {
      let canScrollX = false;
      let canScrollY = false;
      return ancestors.some((ancestor) => {
        const { overflowX, overflowY } = getComputedStyle(ancestor);
        const bounds = ancestor.getBoundingClientRect();
        canScrollX ||= isScrollable(overflowX);
        canScrollY ||= isScrollable(overflowY);
        const isOutsideX =
          box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE;
        const isOutsideY =
          box.top < bounds.top - TOLERANCE || box.bottom > bounds.bottom + TOLERANCE;
        return (
          (overflowX !== 'visible' && !canScrollX && isOutsideX) ||
          (overflowY !== 'visible' && !canScrollY && isOutsideY)
        );
      });
    }

    /** A swiped row slides out of its card on purpose. */
    function isSwiped(element: Element) {
      return new DOMMatrix(getComputedStyle(element).transform).m41 < 0;
    }

    const words = [];
    const walker = document.createTreeWalker(
      document.getElementById('root')!,
      NodeFilter.SHOW_TEXT,
    );
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.parentElement!.closest('[aria-hidden=true]')) {
        continue;
      }
      const ancestors = getAncestors(node.parentElement);
      const layer = ancestors.find((ancestor) => {
        const { overflowX, overflowY } = getComputedStyle(ancestor);
        const isToast = ancestor.matches('[data-testid=toastAnimatedContainer]');
        return isScrollable(overflowX) || isScrollable(overflowY) || isToast;
      });
      // A web address has no spaces, so it may break anywhere.
      const isAddress = /\w\.\w+(\/|$)/.test(node.textContent!);
      for (const { 0: text, index } of node.textContent!.matchAll(/[\p{L}\d’]+/gu)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        const [rect, nextLineRect] = range.getClientRects();
        if (rect) {
          const isSplit = nextLineRect !== undefined && !isAddress;
          words.push({ text, node, ancestors, layer, isSplit, box: getInkBox(rect) });
        }
      }
    }

    const faults = new Set<string>();
    for (const [index, word] of words.entries()) {
      if (word.isSplit) {
        faults.add(`split word: ${word.text}`);
      }
      if (isClipped(word.box, word.ancestors) && !word.ancestors.some(isSwiped)) {
        faults.add(`clipped: ${word.node.textContent!.slice(0, 40)}`);
      }
      const overlappedWord = words
        .slice(index + 1)
        .find(
          ({ node, layer, box }) =>
            node !== word.node &&
            layer === word.layer &&
            Math.min(box.right, word.box.right) - Math.max(box.left, word.box.left) > TOLERANCE &&
            Math.min(box.bottom, word.box.bottom) - Math.max(box.top, word.box.top) > TOLERANCE,
        );
      if (overlappedWord) {
        faults.add(`overlap: ${word.text} / ${overlappedWord.text}`);
      }
    }
    return [...faults];
  });
}
