import { createDeviceIdentity } from '../../domain/deviceIdentity';
import type { AppServices } from '../../services/appServices';
import type { AppStore } from '../types';
import { identityCreated } from './photoDiarySlice';
import { connectionChanged } from './photoQueueSlice';
import { selectIdentity, selectIsDiaryLoaded } from './photoSelectors';
import { prepareDiary } from './prepareDiary';
import { findNextTask, type QueueTask, shouldCancelTask } from './queueTasks';
import { runTask } from './runTask';

/** Runs the diary's uploads, downloads and remote deletes, one at a time. Returns the stop function. */
export function startPhotoBackup(store: AppStore, services: AppServices): () => void {
  let hasStarted = false;
  let isStopped = false;
  let running: { task: QueueTask; controller: AbortController } | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Takes the one step that the state calls for. Each dispatch calls this function again. */
  function advanceQueue(): void {
    clearTimeout(retryTimer);
    const state = store.getState();
    if (isStopped || !selectIsDiaryLoaded(state)) {
      return;
    }
    if (!hasStarted) {
      hasStarted = true;
      void store.dispatch(prepareDiary());
    }
    if (!state.photoQueue.hasCheckedFiles) {
      return;
    }
    if (running && shouldCancelTask(state, running.task)) {
      running.controller.abort();
    }
    if (selectIdentity(state) === null) {
      store.dispatch(identityCreated(createDeviceIdentity()));
    } else if (!running) {
      const next = findNextTask(state, Date.now());
      if (next?.delayMs === 0) {
        void startTask(next.task);
      } else if (next) {
        retryTimer = setTimeout(advanceQueue, next.delayMs);
      }
    }
  }

  async function startTask(task: QueueTask): Promise<void> {
    running = { task, controller: new AbortController() };
    await store.dispatch(runTask(task, running.controller.signal));
    running = null;
    advanceQueue();
  }

  const unsubscribeFunctions = [
    store.subscribe(advanceQueue),
    // Timers stop in the background, so the foreground checks the deadlines again.
    services.lifecycle.subscribe(advanceQueue),
    services.network.subscribe((isOnline) => store.dispatch(connectionChanged(isOnline))),
  ];
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    running?.controller.abort();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
