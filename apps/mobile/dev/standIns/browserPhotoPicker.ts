import { toCalendarDate } from '../../src/domain/calendarDate';
import { JPEG_QUALITY, MAX_PHOTO_EDGE_PIXELS } from '../../src/domain/photo';
import type { PhotoPicker, PhotoSource } from '../../src/services/photoServices';

const objectUrls: string[] = [];

export const browserPhotoPicker: PhotoPicker = {
  async pick(source) {
    if (source === 'camera' && (await isCameraDenied())) {
      return { status: 'failed', error: 'cameraDenied' };
    }
    // A browser has no library permission, so this key stands in for a denial.
    if (source === 'library' && sessionStorage.getItem('isLibraryDenied')) {
      return { status: 'failed', error: 'libraryDenied' };
    }
    const file = await chooseFile(source);
    if (!file) {
      return { status: 'cancelled' };
    }
    try {
      const jpeg = await encodeJpeg(file);
      const uri = URL.createObjectURL(jpeg);
      objectUrls.push(uri);
      const takenAt = toCalendarDate(file.lastModified);
      return { status: 'picked', photo: { uri, sizeBytes: jpeg.size, takenAt } };
    } catch {
      return { status: 'failed', error: 'unreadable' };
    }
  },

  async removeTemporaryFiles() {
    objectUrls.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
  },
};

async function isCameraDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
}

function chooseFile(source: PhotoSource): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  if (source === 'camera') {
    input.capture = 'environment';
  }
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Like the phone's picker, it applies the orientation tag, limits the size and drops metadata. */
async function encodeJpeg(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
