import { createHash, randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createDeviceIdentity, type DeviceIdentity } from '../../src/domain/deviceIdentity';
import { API_URL } from '../environment';
import {
  getButton,
  getVisibleText,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  readStored,
} from './app';

/** Matches the requests that upload, download or delete one photo. */
export const PHOTO_URL_PATTERN = `${API_URL}/photos/*/*`;

/** `status` is the text of the tile's badge. */
export function getTiles(page: Page, status = '\\w+') {
  return page.getByRole('button', { name: new RegExp(`^Photo from .*, ${status}$`) });
}

export async function drawJpeg(page: Page, { width = 900, height = 1200, hue = 280 } = {}) {
  const dataUrl = await page.evaluate(
    (options) => {
      const canvas = Object.assign(document.createElement('canvas'), options);
      const context = canvas.getContext('2d')!;
      const gradient = context.createLinearGradient(0, 0, 0, canvas.height);
      gradient.addColorStop(0, `hsl(${options.hue} 70% 70%)`);
      gradient.addColorStop(1, `hsl(${options.hue + 90} 90% 85%)`);
      context.fillStyle = gradient;
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.fillStyle = '#FFF6EA';
      context.arc(canvas.width / 2, canvas.height / 2, canvas.width / 5, 0, 2 * Math.PI);
      context.fill();
      return canvas.toDataURL('image/jpeg');
    },
    { width, height, hue },
  );
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

/** Presses `buttonName` and answers the file chooser with `buffer`. */
export async function chooseFile(page: Page, buffer: Buffer, buttonName = 'Choose from library') {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

interface NewPhoto {
  jpeg?: Buffer;
  caption?: string;
  date?: string;
}

/** Adds a photo from the Photos tab. */
export async function addPhoto(page: Page, { jpeg, caption = '', date }: NewPhoto = {}) {
  await expect(getButton(page, /^(Add a photo|Choose from library)$/)).toBeVisible();
  if (await getButton(page, 'Add a photo').isVisible()) {
    await pressButton(page, 'Add a photo');
  }
  await chooseFile(page, jpeg ?? (await drawJpeg(page)));
  await page.getByLabel('Caption (optional)').fill(caption);
  if (date) {
    await pickDate(page, 'Date taken', date);
  }
  await pressButton(page, 'Save photo');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function openDemoDiary(page: Page) {
  await launchApp(page, { scenario: 'week21' });
  await openTab(page, 'Photos');
  await expect(getVisibleText(page, '9 photos · 9 backed up')).toBeVisible();
}

export async function openSettings(page: Page) {
  await openTab(page, 'Today');
  await pressButton(page, 'Settings');
}

export async function confirmDeleteAllData(page: Page) {
  await pressButton(page, 'Delete all my data');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete all my data' }).click();
}

export async function readIdentity(page: Page) {
  return (await readStored(page, 'photoDiary'))!.identity!;
}

/** Returns the SHA-256 of every file in the preview's file store, by photo id. */
export async function hashLocalFiles(page: Page) {
  const files = await page.evaluate(async () => {
    const cache = await caches.open('photos');
    return Promise.all(
      (await cache.keys()).map(async (request) => ({
        id: new URL(request.url).pathname.slice(1),
        bytes: new Uint8Array(await (await cache.match(request))!.arrayBuffer()),
      })),
    );
  });
  return Object.fromEntries(
    files.map(({ id, bytes }) => [id, createHash('sha256').update(bytes).digest('hex')]),
  );
}

export function requestBackup({ installId, recoveryCode }: DeviceIdentity, method = 'GET') {
  return fetch(`${API_URL}/photos/${installId}`, {
    method,
    headers: { Authorization: `Bearer ${recoveryCode}` },
  });
}

export async function listCloudPhotos(identity: DeviceIdentity) {
  const response = await requestBackup(identity);
  return ((await response.json()) as { photos: { caption: string | null }[] }).photos;
}

/** Creates a backup on the server, as another phone would, with one photo for each date. */
export async function createBackup(page: Page, dates: string[]) {
  const identity = createDeviceIdentity();
  for (const [index, date] of dates.entries()) {
    const body = new FormData();
    body.append('takenAt', date);
    body.append('file', new Blob([await drawJpeg(page, { hue: 200 + index * 35 })]));
    const response = await fetch(`${API_URL}/photos/${identity.installId}/${randomUUID()}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${identity.recoveryCode}` },
      body,
    });
    expect(response.status).toBe(200);
  }
  return identity;
}
