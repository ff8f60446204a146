import { expect, type Page } from '@playwright/test';

import { buildEndedPregnancy, buildPregnancy } from '../../test/builders';
import { buildPendingPhoto, buildPhotoDiary } from '../../test/photoBuilders';
import {
  getButton,
  getVisibleText,
  launchApp,
  openTab,
  pickDate,
  pressButton,
} from '../support/app';
import {
  addPhoto,
  chooseFile,
  confirmDeleteAllData,
  createBackup,
  drawJpeg,
  getTiles,
  openDemoDiary,
  openSettings,
  PHOTO_URL_PATTERN,
} from '../support/photos';
import type { ScreenStates } from './screenState';

const BACKUP_DATES = ['2026-12-20', '2026-12-28', '2027-01-02', '2027-01-08', '2027-01-09'];

async function expectText(page: Page, text: string | RegExp) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
}

async function openEmptyDiary(page: Page, pregnancy = buildPregnancy(143)) {
  await launchApp(page, { stored: { pregnancies: [pregnancy] } });
  await openTab(page, 'Photos');
}

/** Refuses the requests at `refusedIndexes`, and never answers the one at `stalledIndex`. */
async function interceptTransfers(page: Page, refusedIndexes: number[], stalledIndex?: number) {
  let requestCount = 0;
  await page.route(PHOTO_URL_PATTERN, async (route) => {
    const index = requestCount++;
    if (refusedIndexes.includes(index)) {
      const headers = { 'Access-Control-Allow-Origin': '*' };
      await route.fulfill({ status: 413, headers, json: { code: 'quota_exceeded' } });
    } else if (index !== stalledIndex) {
      await route.continue();
    }
  });
}

async function openMixedDiary(page: Page) {
  await interceptTransfers(page, [4], 7);
  await launchApp(page, { scenario: 'week21' });
  await openTab(page, 'Photos');
  await expectText(page, '9 photos · 6 backed up');
}

async function openViewer(page: Page) {
  await openDemoDiary(page);
  await pressButton(page, /first real kick/);
  await expectText(page, '4 of 9');
}

async function openNewPhotoForm(page: Page) {
  await openDemoDiary(page);
  await pressButton(page, 'Add a photo');
  await chooseFile(page, await drawJpeg(page));
  await expect(getButton(page, 'Save photo')).toBeInViewport({ ratio: 1 });
  await page.getByLabel('Caption (optional)').fill('Halfway there!');
}

async function openFirstUpload(page: Page) {
  await openEmptyDiary(page);
  await addPhoto(page);
  await expectText(page, 'Save your recovery code');
}

async function openBackupSettings(page: Page) {
  await openDemoDiary(page);
  await openSettings(page);
  await getButton(page, 'Delete all my data').scrollIntoViewIfNeeded();
}

async function submitRestore(page: Page, recoveryCode: string) {
  await openSettings(page);
  await pressButton(page, 'Restore with a code');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await pressButton(page, 'Restore my photos');
}

async function restoreNewBackup(page: Page) {
  await openEmptyDiary(page);
  await submitRestore(page, (await createBackup(page, BACKUP_DATES)).recoveryCode);
}

export const photoStates: ScreenStates = {
  async 'photos-empty'(page) {
    await openEmptyDiary(page);
    await expectText(page, 'Watch your bump grow');
  },
  async 'photos-empty-after-loss'(page) {
    await openEmptyDiary(page, buildEndedPregnancy(80, 'loss'));
    await expectText(page, 'Keep what matters');
  },
  async 'photos-hidden-after-loss'(page) {
    await launchApp(page, { scenario: 'loss' });
    await openTab(page, 'Photos');
    await expectText(page, 'Show my photos');
  },
  async 'photos-unreadable'(page) {
    await page.addInitScript(() => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (key === 'tenmoons.photoDiary') {
          throw new Error(`Cannot read key ${key}.`);
        }
        return getItem.call(this, key);
      };
    });
    await openEmptyDiary(page);
    await expectText(page, 'Your diary didn’t open');
  },
  async 'photos-diary'(page) {
    await openMixedDiary(page);
    await expect(getTiles(page, 'Uploading')).toHaveCount(1);
  },
  async 'photos-offline'(page) {
    await openMixedDiary(page);
    await page.context().setOffline(true);
    await expectText(page, /^You’re offline/);
  },
  async 'photos-several-failed'(page) {
    await interceptTransfers(page, [7, 8]);
    await launchApp(page, { scenario: 'week21' });
    await openTab(page, 'Photos');
    await expectText(page, 'Retry all');
  },
  async 'photos-source'(page) {
    await openDemoDiary(page);
    await pressButton(page, 'Add a photo');
    await expectText(page, 'Take a photo');
  },
  async 'photos-new-offline'(page) {
    await openNewPhotoForm(page);
    await page.context().setOffline(true);
    await expectText(page, 'You’re offline. We’ll back it up later.');
  },
  async 'photos-new-discard'(page) {
    await openNewPhotoForm(page);
    await pressButton(page, 'Close');
    await expectText(page, 'Discard this photo?');
  },
  async 'photos-new-save-failed'(page) {
    await openNewPhotoForm(page);
    await page.evaluate(() => {
      Cache.prototype.put = () => Promise.reject(new Error('No space left on device.'));
    });
    await pressButton(page, 'Save photo');
    await expectText(page, /^We couldn’t save this photo/);
  },
  async 'photos-library-denied'(page) {
    await openEmptyDiary(page);
    await page.evaluate(() => sessionStorage.setItem('isLibraryDenied', 'true'));
    await pressButton(page, 'Choose from library');
    await expectText(page, 'Photo access is off');
  },
  async 'photos-damaged-file'(page) {
    await openEmptyDiary(page);
    await chooseFile(page, Buffer.from('not a JPEG'));
    await expectText(page, 'That photo won’t open');
  },
  async 'photos-camera-denied'(page) {
    await openDemoDiary(page);
    // Chromium denies every permission that is not in the list.
    await page.context().grantPermissions([]);
    await pressButton(page, 'Add a photo');
    await pressButton(page, 'Take a photo');
    await expectText(page, 'Camera access is off');
  },
  async 'photos-too-large'(page) {
    await openEmptyDiary(page);
    // No real image is still this large after the picker has scaled it down.
    await page.evaluate(() => {
      OffscreenCanvas.prototype.convertToBlob = async () => new Blob([new Uint8Array(2 ** 24)]);
    });
    await chooseFile(page, await drawJpeg(page));
    await expectText(page, 'That photo is too large');
  },
  async 'photos-code-offer'(page) {
    await openFirstUpload(page);
  },
  async 'photos-code-sheet'(page) {
    await openFirstUpload(page);
    await pressButton(page, 'Show my code');
    await expect(getButton(page, 'Copy recovery code')).toBeVisible();
    await expect(getVisibleText(page, 'Photo saved')).toBeHidden({ timeout: 1_000 });
  },
  async 'photos-viewer'(page) {
    await openViewer(page);
  },
  async 'photos-viewer-failed'(page) {
    await openMixedDiary(page);
    await getTiles(page, 'Failed').click({ position: { x: 20, y: 20 } });
    await expectText(page, /^Your cloud backup is full/);
  },
  async 'photos-viewer-file-missing'(page) {
    const photoDiary = buildPhotoDiary([buildPendingPhoto('missing')]);
    await launchApp(page, { stored: { pregnancies: [buildPregnancy(143)], photoDiary } });
    await openTab(page, 'Photos');
    await getTiles(page, 'Failed').click();
    await expectText(page, /no longer on your phone/);
  },
  async 'photos-viewer-delete'(page) {
    await openViewer(page);
    await pressButton(page, 'Delete');
    await expectText(page, 'Delete this photo?');
  },
  async 'photos-settings'(page) {
    await openBackupSettings(page);
    await expectText(page, 'All photos are backed up');
  },
  async 'photos-settings-code-copied'(page) {
    await page.context().grantPermissions(['clipboard-write']);
    await openBackupSettings(page);
    await pressButton(page, 'Show recovery code');
    await pressButton(page, 'Copy recovery code');
    await expectText(page, 'Copied');
  },
  async 'photos-restore-welcome'(page) {
    await launchApp(page);
    await pressButton(page, 'Restore my photos');
    await page.getByRole('textbox', { name: 'Recovery code' }).fill('7K4M 0B1D XW3E 55TR 92QX');
    await pickDate(page, 'Due date of that pregnancy', '2027-01-02');
    await expectText(page, 'It has ended');
  },
  async 'photos-restore-error'(page) {
    await openDemoDiary(page);
    await submitRestore(page, '7K4M 0B1D XW3E 55TR 0000');
    await expectText(page, /^We couldn’t find a backup/);
  },
  async 'photos-restore-progress'(page) {
    await interceptTransfers(page, [], 3);
    await restoreNewBackup(page);
    await expectText(page, '3 of 5 photos on this phone');
  },
  async 'photos-restore-in-diary'(page) {
    await interceptTransfers(page, [], 3);
    await restoreNewBackup(page);
    await pressButton(page, 'Open photo diary');
    await expect(getTiles(page, 'Restoring')).toHaveCount(2);
  },
  async 'photos-restore-incomplete'(page) {
    await interceptTransfers(page, [3]);
    await restoreNewBackup(page);
    await expectText(page, 'Some photos need another try');
  },
  async 'photos-restore-done'(page) {
    await restoreNewBackup(page);
    await expectText(page, 'Your photos are back');
  },
  async 'photos-delete-all'(page) {
    await openBackupSettings(page);
    await pressButton(page, 'Delete all my data');
    await expectText(page, 'Delete all your data?');
  },
  async 'photos-delete-all-failed'(page) {
    await openBackupSettings(page);
    await page.evaluate(() => {
      caches.delete = () => Promise.reject(new Error('Input/output error.'));
    });
    await confirmDeleteAllData(page);
    await expectText(page, /^We couldn’t remove your photos/);
  },
  async 'photos-cloud-question'(page) {
    await openBackupSettings(page);
    await confirmDeleteAllData(page);
    await expectText(page, 'Delete cloud photos too?');
  },
  async 'photos-cloud-keep'(page) {
    await openBackupSettings(page);
    await confirmDeleteAllData(page);
    await expect(getButton(page, 'Delete cloud photos')).toBeInViewport({ ratio: 1 });
    await pressButton(page, 'Keep them in the cloud');
    await expectText(page, 'I’ve saved it');
  },
};
