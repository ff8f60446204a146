import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, findChromium, PREVIEW_PORT, PREVIEW_URL } from './environment';

const PREVIEW_DIRECTORY = `build/preview-${PREVIEW_PORT}`;
const BUILD_COMMAND = `vite build --config dev/vite.config.mts --outDir ../${PREVIEW_DIRECTORY} --emptyOutDir --logLevel error`;
const SERVE_COMMAND = `python3 -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory ${PREVIEW_DIRECTORY} 2>/dev/null`;

export default defineConfig({
  outputDir: `../build/e2e-${PREVIEW_PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'features', testDir: 'features' },
    { name: 'audit', testDir: 'audit', use: { contextOptions: { reducedMotion: 'reduce' } } },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'benchmark', timeout: 3_600_000 },
  ],
  webServer: [
    {
      command: `${BUILD_COMMAND} && ${SERVE_COMMAND}`,
      cwd: '..',
      env: { TENMOONS_API_URL: API_URL },
      url: PREVIEW_URL,
      timeout: 240_000,
    },
    {
      command: `poetry run python -m dev.serve --profile e2e --port ${API_PORT}`,
      cwd: '../../../services/backend',
      url: `${API_URL}/health`,
      timeout: 120_000,
    },
  ],
});
