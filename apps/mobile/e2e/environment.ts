import { execFileSync } from 'node:child_process';

/** Set E2E_PORT to run two suites at once; the API listens 3000 above it. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 5174);
export const API_PORT = PREVIEW_PORT + 3000;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export function findChromium() {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}
