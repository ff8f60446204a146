import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { formatRecoveryCode } from '../../src/domain/deviceIdentity';
import { buildPregnancy } from '../../test/builders';
import { buildUploadedDiary } from '../../test/photoBuilders';
import { PREVIEW_URL } from '../environment';
import {
  getButton,
  getVisibleText,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  readStored,
  relaunchApp,
} from '../support/app';
import {
  addPhoto,
  confirmDeleteAllData,
  drawJpeg,
  getTiles,
  hashLocalFiles,
  listCloudPhotos,
  openDemoDiary,
  openSettings,
  PHOTO_URL_PATTERN,
  readIdentity,
  requestBackup,
} from '../support/photos';

const PREGNANCY = buildPregnancy(143);

async function openEmptyDiary(page: Page) {
  await launchApp(page, { stored: { pregnancies: [PREGNANCY] } });
  await openTab(page, 'Photos');
}

/** Returns the group headings and the tiles' labels, which hold the dates and captions. */
async function describeDiary(page: Page) {
  return {
    headings: await page.getByRole('heading', { name: /^Week/ }).allTextContents(),
    tiles: await getTiles(page).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel)),
  };
}

/** Inserts an EXIF segment whose only tag is orientation 6: rotate 90° clockwise. */
function addOrientationTag(jpeg: Buffer) {
  const segment = 'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000';
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(segment, 'hex'), jpeg.subarray(2)]);
}

test('acceptance check 10: a photo added offline is pending, then uploads', async ({ page }) => {
  await openEmptyDiary(page);
  await page.context().setOffline(true);

  await addPhoto(page, { caption: 'Halfway there!' });
  await expect(getTiles(page)).toHaveText(/Pending/);

  await page.context().setOffline(false);
  await expect(getTiles(page)).toHaveText(/Uploaded/);
  expect(await listCloudPhotos(await readIdentity(page))).toMatchObject([
    { caption: 'Halfway there!' },
  ]);
});

test('acceptance check 11: deleting all data empties the phone and the cloud', async ({ page }) => {
  await openDemoDiary(page);
  const identity = await readIdentity(page);
  await openSettings(page);

  await confirmDeleteAllData(page);
  await expect(getButton(page, 'Delete cloud photos')).toBeVisible();
  await relaunchApp(page);
  await pressButton(page, 'Delete cloud photos');

  await expect.poll(async () => (await requestBackup(identity)).status).toBe(410);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(identity.recoveryCode);
  await relaunchApp(page);
  await expect(getButton(page, 'Restore my photos')).toBeVisible();
  const storedLists = await page.evaluate(() =>
    Object.keys(localStorage)
      .map((key) => JSON.parse(localStorage.getItem(key)!).data)
      .filter(Array.isArray),
  );
  expect(storedLists.flat()).toEqual([]);
  expect((await readStored(page, 'photoDiary'))!.photos).toEqual([]);
  expect(await hashLocalFiles(page)).toEqual({});
});

test('a second tap on "Keep them in the cloud" does not dismiss the code', async ({ page }) => {
  await openDemoDiary(page);
  await openSettings(page);
  await confirmDeleteAllData(page);
  const keepButton = getButton(page, 'Keep them in the cloud');
  // A trial click waits until the sheet has stopped moving.
  await keepButton.click({ trial: true });
  const keepBox = (await keepButton.boundingBox())!;

  await keepButton.click();

  const savedButton = getButton(page, 'I’ve saved it');
  await expect(savedButton).toBeInViewport({ ratio: 1 });
  await savedButton.click({ trial: true });
  expect((await savedButton.boundingBox())!.y).toBeGreaterThan(keepBox.y + keepBox.height);
});

test('a restore into an empty app gives the same bytes, captions and weeks', async ({
  page,
  browser,
}) => {
  await openEmptyDiary(page);
  await addPhoto(page, { caption: 'Erste Tritte 👣 <b>größer</b>', date: '2027-01-08' });
  await addPhoto(page, { jpeg: await drawJpeg(page, { hue: 20 }), date: '2026-11-02' });
  await expect(getTiles(page, 'Uploaded')).toHaveCount(2);
  const code = formatRecoveryCode((await readIdentity(page)).recoveryCode).toLowerCase();

  const newPhone = await browser.newPage();
  await launchApp(newPhone);
  await pressButton(newPhone, 'Restore my photos');
  await newPhone.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await pickDate(newPhone, 'Due date of that pregnancy', PREGNANCY.dueDate);
  await pressButton(newPhone, 'Restore my photos');
  await openTab(newPhone, 'Photos');

  await expect(getTiles(newPhone, 'Uploaded')).toHaveCount(2);
  expect(await describeDiary(newPhone)).toEqual({
    headings: ['Week 21', 'Week 11'],
    tiles: (await describeDiary(page)).tiles,
  });
  expect(await hashLocalFiles(newPhone)).toEqual(await hashLocalFiles(page));
  await newPhone.close();
});

test('a retry after a lost response leaves one copy on the server', async ({ page }) => {
  await openEmptyDiary(page);
  // The server stores the photo, and the connection fails while the app reads the answer.
  await page.evaluate(() => {
    const readJson = Response.prototype.json;
    Response.prototype.json = () => {
      Response.prototype.json = readJson;
      return Promise.reject(new TypeError('Failed to fetch'));
    };
  });

  await addPhoto(page);
  await expect.poll(async () => (await readStored(page, 'photoDiary'))!.photos[0]?.retries).toBe(1);
  const identity = await readIdentity(page);
  expect(await listCloudPhotos(identity)).toHaveLength(1);
  await page.clock.fastForward('01:00');

  await expect(getTiles(page, 'Uploaded')).toHaveCount(1);
  expect(await listCloudPhotos(identity)).toHaveLength(1);
});

test('a landscape JPEG with orientation 6 is stored and shared as a portrait', async ({ page }) => {
  await openEmptyDiary(page);
  const jpeg = addOrientationTag(await drawJpeg(page, { width: 4032, height: 3024 }));
  await addPhoto(page, { jpeg });
  await getTiles(page, 'Uploaded').click();

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');
  const sharedBytes = new Uint8Array(await readFile(await (await download).path()));

  const size = await page.evaluate(async (bytes) => {
    const { width, height } = await createImageBitmap(new Blob([bytes]));
    return { width, height };
  }, sharedBytes);
  expect(size).toEqual({ width: 1920, height: 2560 });
});

test('a photo deleted in the viewer leaves the phone and the server', async ({ page }) => {
  await openEmptyDiary(page);
  await addPhoto(page);
  await getTiles(page, 'Uploaded').click();

  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete photo');

  await expect(getVisibleText(page, 'Watch your bump grow')).toBeVisible();
  await expect.poll(async () => listCloudPhotos(await readIdentity(page))).toEqual([]);
  expect(await hashLocalFiles(page)).toEqual({});
});

test('the grid mounts a bounded number of tiles while it scrolls 2,000 photos', async ({
  page,
}) => {
  await page.route(PHOTO_URL_PATTERN, () => {});
  const photoDiary = buildUploadedDiary(2_000);
  await launchApp(page, { stored: { pregnancies: [PREGNANCY], photoDiary } });
  await openTab(page, 'Photos');
  await getTiles(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_500);
    await expect(page.getByRole('heading', { name: 'Week 19' })).toBeAttached({ timeout: 300 });
  }).toPass();

  await expect.poll(() => getTiles(page).count()).toBeLessThan(130);
});

test('the app makes no request while the diary is empty', async ({ page }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));

  await openEmptyDiary(page);
  await openSettings(page);

  await expect(getVisibleText(page, 'No photos yet')).toBeVisible();
  expect(urls.filter((url) => !url.startsWith(PREVIEW_URL))).toEqual([]);
});
