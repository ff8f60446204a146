import type { DeviceIdentity } from '../src/domain/deviceIdentity';
import type { Photo } from '../src/domain/photo';
import { addPhoto } from '../src/store/photos/photoThunks';
import type { AppStore } from '../src/store/types';
import { buildPregnancy, TODAY } from './builders';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { buildPhotoDiary, getFileContent, IDENTITY } from './photoBuilders';

export const MINUTE_MS = 60_000;

/** Puts `photos` on the fake server under `identity`. */
export function seedBackup(services: FakeServices, identity: DeviceIdentity, photos: Photo[]) {
  for (const { id, caption, takenAt } of photos) {
    const content = getFileContent(id);
    services.photoStore.bindInstall(identity).photos.set(id, { content, caption, takenAt });
  }
}

/** Returns a device that holds `photos` and their files. The uploaded ones are on its server. */
export function createDeviceWithPhotos(photos: Photo[] = [], pregnancy = buildPregnancy(143)) {
  const photoDiary = buildPhotoDiary(photos);
  const services = createFakeServices({ pregnancies: [pregnancy], photoDiary });
  photos.forEach(({ id }) => services.photoFiles.photos.set(id, getFileContent(id)));
  seedBackup(
    services,
    IDENTITY,
    photos.filter(({ remoteId }) => remoteId !== null),
  );
  return services;
}

/** Adds a picked file with `content` to the diary, and resolves to the photo's id. */
export function addPickedPhoto(store: AppStore, services: FakeServices, content = 'picked jpeg') {
  const uri = 'file:///tmp/picked.jpg';
  services.photoFiles.temporaryFiles.set(uri, content);
  return store.dispatch(
    addPhoto(uri, { caption: null, takenAt: TODAY, sizeBytes: content.length }),
  );
}

export function getDiary(store: AppStore) {
  return store.getState().photoDiary;
}
