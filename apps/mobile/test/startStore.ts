import { createAppStore } from '../src/store/createAppStore';
import { startBackgroundTasks } from '../src/store/startBackgroundTasks';
import type { FakeServices } from './fakes/createFakeServices';

/** Launches the store and its background tasks without rendering. Needs fake timers. */
export async function startStore(services: FakeServices) {
  const store = createAppStore(services);
  const stop = startBackgroundTasks(store, services);
  await jest.advanceTimersByTimeAsync(0);
  return { store, stop };
}
