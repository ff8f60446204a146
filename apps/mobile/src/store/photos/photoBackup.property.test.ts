import fc from 'fast-check';

import { NOW } from '../../../test/builders';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { buildUploadedPhoto, IDENTITY, OTHER_IDENTITY } from '../../../test/photoBuilders';
import {
  addPickedPhoto,
  createDeviceWithPhotos,
  getDiary,
  MINUTE_MS,
  seedBackup,
} from '../../../test/photoDevice';
import { startStore } from '../../../test/startStore';
import type { DeviceIdentity } from '../../domain/deviceIdentity';
import { getStorageKey, serializeCollection } from '../persistence/storageFormat';
import type { AppStore } from '../types';
import { deleteAllData } from './deleteAllData';
import { cloudQuestionAnswered } from './photoDiarySlice';
import { deletePhoto, retryFailedPhotos } from './photoThunks';
import { restoreBackup } from './restoreBackup';

const SEED = 20_270_110;
const RUN_COUNT = 120;

const SERVER_MODES = {
  healthy: {},
  slow: { delayMs: 10_000 },
  timingOut: { delayMs: 45_000 },
  failing: { failureReason: 'unavailable' },
  refusing: { failureReason: 'refused' },
  losingResponses: { isLosingResponses: true },
} as const;
type ServerMode = keyof typeof SERVER_MODES;

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

/** The real store on fake services, beside a model of what the user expects to have. */
class Simulation {
  services: FakeServices = createDeviceWithPhotos([buildUploadedPhoto('a')]);
  store!: AppStore;
  /** The content of each photo that must be in the diary, by id. */
  expectedPhotos = new Map([['a', 'jpeg of a']]);
  /** Backups that this phone does not manage, and so must leave as they are. */
  detachedBackups = [OTHER_IDENTITY];
  /** Every code that the user has seen. */
  knownIdentities = [IDENTITY, OTHER_IDENTITY];
  /** The photos that the user deleted, each with the installs that the phone managed then. */
  deletions: { photoId: string; identities: DeviceIdentity[] }[] = [];
  private addedCount = 0;
  private killApp = () => {};

  constructor() {
    seedBackup(this.services, OTHER_IDENTITY, [buildUploadedPhoto('x'), buildUploadedPhoto('y')]);
  }

  /** A killed app gets no chance to save, so its storage never answers again. */
  async restart() {
    this.killApp();
    let isKilled = false;
    const storage = Object.create(this.services.storage);
    storage.setMany = (entries: Record<string, string>) =>
      isKilled ? new Promise(() => {}) : this.services.storage.setMany(entries);
    const { store, stop } = await startStore({ ...this.services, storage });
    this.store = store;
    this.killApp = () => {
      isKilled = true;
      stop();
    };
  }

  /** Restarts with one invalid record, of a photo whose file is on the phone. */
  async corruptRecord(choice: number) {
    const { storage, photoFiles } = this.services;
    const diary = storage.getStored('photoDiary')!;
    const photo = diary.photos.filter(({ id }) => photoFiles.photos.has(id))[choice];
    if (photo) {
      photo.retries = -1;
      storage.values.set(getStorageKey('photoDiary'), serializeCollection('photoDiary', diary));
    }
    await this.restart();
  }

  setServerMode(mode: ServerMode) {
    const healthy = { delayMs: 0, failureReason: null, isLosingResponses: false };
    Object.assign(this.services.photoStore, healthy, SERVER_MODES[mode]);
  }

  async addPhoto() {
    const content = `jpeg ${(this.addedCount += 1)}`;
    this.expectedPhotos.set(await addPickedPhoto(this.store, this.services, content), content);
  }

  async deletePhoto(choice: number) {
    const photoId = [...this.expectedPhotos.keys()][choice % this.expectedPhotos.size];
    if (photoId !== undefined) {
      const { identity, replacedIdentities } = getDiary(this.store);
      this.deletions.push({ photoId, identities: [identity!, ...replacedIdentities] });
      this.expectedPhotos.delete(photoId);
      await this.store.dispatch(deletePhoto(photoId));
    }
  }

  async deleteAllData(answer: 'delete' | 'keep') {
    await this.store.dispatch(deleteAllData());
    this.expectedPhotos.clear();
    await this.restart();
    if (answer === 'keep') {
      this.detachedBackups.push(...getDiary(this.store).retiredIdentities);
      // An upload that was in flight may still join the kept backup, which loses nothing.
      await advanceTime(SERVER_MODES.timingOut.delayMs);
    }
    this.knownIdentities.push(getDiary(this.store).identity!);
    this.store.dispatch(cloudQuestionAnswered(answer));
  }

  async restoreBackup(choice: number) {
    const { installId, recoveryCode } = this.knownIdentities[choice % this.knownIdentities.length]!;
    const listPhotos = jest.spyOn(this.services.photoStore, 'list');
    let isFinished = false;
    const restore = this.store.dispatch(restoreBackup(recoveryCode)).finally(() => {
      isFinished = true;
    });
    while (!isFinished) {
      await advanceTime(5_000);
    }
    if ('photoCount' in (await restore)) {
      this.detachedBackups = this.detachedBackups.filter((other) => other.installId !== installId);
      for (const { remoteId } of await listPhotos.mock.results[0]!.value) {
        const photo = this.services.photoStore.installs.get(installId)!.photos.get(remoteId);
        if (photo && !this.isDeleted(remoteId, installId)) {
          this.expectedPhotos.set(remoteId, photo.content);
        }
      }
    }
    listPhotos.mockRestore();
  }

  /** Restores the connection and the server, and lets every transfer and retry finish. */
  async drainQueue() {
    this.setServerMode('healthy');
    this.services.network.setOnline(true);
    await advanceTime(30 * MINUTE_MS);
    await this.restart();
    await this.store.dispatch(retryFailedPhotos());
    await advanceTime(30 * MINUTE_MS);
    // This retry adds again a photo whose id the current install had deleted earlier.
    await this.store.dispatch(retryFailedPhotos());
    await advanceTime(30 * MINUTE_MS);
    this.killApp();
  }

  getCloudContents({ installId }: DeviceIdentity) {
    const photos = this.services.photoStore.installs.get(installId)?.photos.values() ?? [];
    return [...photos].map(({ content }) => content).sort();
  }

  isDeleted(photoId: string, installId: string) {
    return this.deletions.some(
      (deletion) =>
        deletion.photoId === photoId &&
        deletion.identities.some((identity) => identity.installId === installId),
    );
  }
}

/** Returns an arbitrary step that calls `run` with one of `values`, and prints as "name(value)". */
function defineStep<Value>(
  name: string,
  values: readonly Value[],
  run: (simulation: Simulation, value: Value) => unknown,
) {
  return fc.constantFrom(...values).map((value) => ({
    run: (simulation: Simulation) => run(simulation, value),
    toString: () => `${name}(${value ?? ''})`,
  }));
}

const CHOICES = [0, 1, 2, 3, 4];
const addStep = defineStep('add', [null], (simulation) => simulation.addPhoto());
const stepArbitrary = fc.oneof(
  { arbitrary: addStep, weight: 2 },
  defineStep('delete', CHOICES, (simulation, choice) => simulation.deletePhoto(choice)),
  defineStep('online', [true, true, false], ({ services }, isOnline) =>
    services.network.setOnline(isOnline),
  ),
  defineStep('server', Object.keys(SERVER_MODES) as ServerMode[], (simulation, mode) =>
    simulation.setServerMode(mode),
  ),
  defineStep('wait', [5_000, 31_000, 6 * MINUTE_MS, 25 * MINUTE_MS], (_simulation, durationMs) =>
    advanceTime(durationMs),
  ),
  defineStep('restart', [null], (simulation) => simulation.restart()),
  defineStep('corrupt', CHOICES, (simulation, choice) => simulation.corruptRecord(choice)),
  defineStep('restore', CHOICES, (simulation, choice) => simulation.restoreBackup(choice)),
  defineStep('deleteAll', ['delete', 'keep'] as const, (simulation, answer) =>
    simulation.deleteAllData(answer),
  ),
);

it('loses no photo, and leaves no deleted photo in the cloud', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      jest.useFakeTimers({ now: NOW });
      const simulation = new Simulation();
      await simulation.restart();
      for (const step of steps) {
        await step.run(simulation);
        await advanceTime(0);
      }
      await simulation.drainQueue();

      const { services, expectedPhotos, knownIdentities, detachedBackups } = simulation;
      const { identity, photos, deleteJobs } = getDiary(simulation.store);
      const expectedContents = [...expectedPhotos.values()].sort();
      expect(photos.map(({ id }) => services.photoFiles.photos.get(id)).sort()).toEqual(
        expectedContents,
      );
      expect([...services.photoFiles.photos.values()].sort()).toEqual(expectedContents);
      expect(simulation.getCloudContents(identity!)).toEqual(expectedContents);
      expect(deleteJobs).toEqual([]);

      const keptIds = [identity!, ...detachedBackups].map(({ installId }) => installId);
      const abandonedIdentities = knownIdentities.filter(
        ({ installId }) => !keptIds.includes(installId),
      );
      expect(abandonedIdentities.flatMap((other) => simulation.getCloudContents(other))).toEqual(
        [],
      );
      for (const backup of detachedBackups) {
        const photoIds = services.photoStore.getPhotoIds(backup);
        expect(photoIds.filter((id) => simulation.isDeleted(id, backup.installId))).toEqual([]);
        expect(services.photoStore.installs.get(backup.installId)?.isDeleted).not.toBe(true);
      }
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
