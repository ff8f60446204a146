import type { PhotoServices, PhotoSource, PickResult } from '../../src/services/photoServices';
import { createEmitter } from './createEmitter';
import { FakePhotoFiles } from './FakePhotoFiles';
import { FakePhotoStore } from './FakePhotoStore';

class FakeNetwork {
  private isOnline = true;
  private emitter = createEmitter<boolean>();

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.emitter.emit(isOnline);
  }

  subscribe(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.emitter.subscribe(listener);
  }
}

export function createFakePhotoServices() {
  const photoFiles = new FakePhotoFiles();
  return {
    photoFiles,
    photoStore: new FakePhotoStore(photoFiles),
    photoPicker: {
      pick: jest.fn<Promise<PickResult>, [PhotoSource]>(async () => ({ status: 'cancelled' })),
      removeTemporaryFiles: jest.fn(async () => {}),
    },
    network: new FakeNetwork(),
    sharing: { shareJpeg: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    clipboard: { setText: jest.fn() },
  } satisfies PhotoServices;
}
