import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build');
/** Longer than the slowest transition, the progress bar's fill. */
const TRANSITION_MS = 650;

const devToolsSessions = new WeakMap<Page, CDPSession>();

/** An override belongs to the session that set it, so each page keeps one. */
export async function getDevTools(page: Page) {
  const session = devToolsSessions.get(page) ?? (await page.context().newCDPSession(page));
  devToolsSessions.set(page, session);
  return session;
}

export async function setSafeArea(page: Page, insets: { top: number; bottom: number }) {
  await (await getDevTools(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export async function waitForTransitions(page: Page) {
  await page.waitForTimeout(TRANSITION_MS);
}

export async function saveScreenshot(page: Page, relativePath: string) {
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${relativePath}.png`) });
}
