import { expect, type Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios/loadScenario';
import type { StoredState } from '../../src/store/persistence/collections';
import { NOW } from '../../test/builders';
import { setSafeArea } from './display';

interface LaunchOptions {
  /** Demo data from dev/scenarios. */
  scenario?: ScenarioName;
  /** Collections to store before the first launch. */
  stored?: Partial<StoredState>;
  /** The clock starts here and keeps running. Move it with `page.clock`. */
  now?: Date;
}

export async function launchApp(page: Page, { scenario, stored, now = NOW }: LaunchOptions = {}) {
  await page.clock.install({ time: now });
  await setSafeArea(page, { top: 47, bottom: 34 });
  await page.addInitScript((collections) => {
    // Init scripts run again on reload, which must see what the app saved.
    if (sessionStorage.getItem('isSeeded') === null) {
      sessionStorage.setItem('isSeeded', 'true');
      for (const [name, data] of Object.entries(collections)) {
        localStorage.setItem(`tenmoons.${name}`, JSON.stringify({ version: 1, data }));
      }
    }
  }, stored ?? {});
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  await waitForLaunch(page);
}

/** Closes the app and opens it again, with its stored data. */
export async function relaunchApp(page: Page) {
  await page.goto('/');
  await waitForLaunch(page);
}

async function waitForLaunch(page: Page) {
  await expect(page.getByRole('button').first()).toBeVisible();
}

export async function readStored<Name extends keyof StoredState>(page: Page, name: Name) {
  const text = await page.evaluate((key) => localStorage.getItem(key), `tenmoons.${name}`);
  return text === null ? undefined : (JSON.parse(text).data as StoredState[Name]);
}

/** A string `name` must match the whole accessible name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function pickDate(page: Page, fieldLabel: string, date: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}, `));
  await page.locator('input[type=date]').fill(date);
  await pressButton(page, 'Set date');
}

/** Finds text that a screen reader would reach: not on a covered screen or an inactive tab. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true });
}
