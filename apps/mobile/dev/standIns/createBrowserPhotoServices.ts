import { createHttpPhotoStore } from '../../src/api/createHttpPhotoStore';
import type { NetworkStatus, PhotoServices, Sharing } from '../../src/services/photoServices';
import { browserPhotoFiles, downloadFile, readBlob } from './browserPhotoFiles';
import { browserPhotoPicker } from './browserPhotoPicker';

const API_URL: string = import.meta.env.TENMOONS_API_URL || 'http://localhost:8000';

const network: NetworkStatus = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

function saveToDownloads(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** A desktop browser has no share sheet, so the shared item is saved as a download. */
const sharing: Sharing = {
  shareJpeg: async (uri) => saveToDownloads(uri, 'photo.jpg'),
  shareText: async (text) => saveToDownloads(URL.createObjectURL(new Blob([text])), 'shared.txt'),
};

export function createBrowserPhotoServices(): PhotoServices {
  return {
    photoStore: createHttpPhotoStore({ baseUrl: API_URL, createFilePart: readBlob, downloadFile }),
    photoFiles: browserPhotoFiles,
    photoPicker: browserPhotoPicker,
    network,
    sharing,
    clipboard: { setText: (text) => void navigator.clipboard.writeText(text) },
  };
}
