import type { Page } from '@playwright/test';

import type { StoredState } from '../../src/store/persistence/collections';
import { launchApp, pressButton } from './app';

export async function openWidgetSettings(page: Page, stored: Partial<StoredState>) {
  await launchApp(page, { stored });
  await pressButton(page, 'Settings');
  await page.getByRole('heading', { name: 'Home-screen widget' }).evaluate((heading) => {
    heading.scrollIntoView();
    // scrollIntoView also scrolls the page, which a phone does not have.
    document.body.scrollTo(0, 0);
    document.getElementById('root')?.scrollTo(0, 0);
  });
}

export function getWidgetPreview(page: Page, size: 'Small' | 'Medium') {
  return page.getByRole('img', { name: `${size} widget preview` });
}
