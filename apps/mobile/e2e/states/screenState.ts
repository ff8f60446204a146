import type { Page } from '@playwright/test';

/** Maps the name of each screen state to the steps that launch the app and reach it. */
export type ScreenStates = Record<string, (page: Page) => Promise<void>>;
