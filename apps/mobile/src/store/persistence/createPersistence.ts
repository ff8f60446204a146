import type { Store } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '../../services/device';
import { collectionsRead } from '../rootActions';
import type { RootState } from '../rootReducer';
import { COLLECTION_NAMES, type CollectionName, getCollection } from './collections';
import { readCollections } from './readCollections';
import { getCorruptCopyKey, getStorageKey, serializeCollection } from './storageFormat';
import { selectIsCollectionLoaded, writeFinished } from './storageStatusSlice';

const WRITE_RETRY_DELAY_MS = 5_000;

export interface Persistence {
  /** Reads every collection that has not loaded yet: all at launch, the failed ones on a retry. */
  load(): Promise<void>;
  /** Writes every changed collection in one batch, and resolves to whether storage is up to date. */
  save(): Promise<boolean>;
  /** Writes `names` even though their state has not changed. */
  overwrite(names: CollectionName[]): Promise<boolean>;
  /** Replaces every stored value with the current state, and removes the corrupt copies. */
  replaceAll(): Promise<boolean>;
}

/** Keeps `storage` in step with `store`. Reads and writes run one at a time, in order. */
export function createPersistence(storage: KeyValueStorage, store: Store<RootState>): Persistence {
  /** The state that each storage key is known to hold. Reducers replace changed values. */
  const savedValues = new Map<CollectionName, unknown>();
  let hasCorruptCopiesToRemove = false;
  let lastOperation: Promise<unknown> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function getChangedNames(state: RootState): CollectionName[] {
    return COLLECTION_NAMES.filter(
      (name) => selectIsCollectionLoaded(state, name) && state[name] !== savedValues.get(name),
    );
  }

  async function readUnloadedCollections(): Promise<void> {
    const names = COLLECTION_NAMES.filter(
      (name) => !selectIsCollectionLoaded(store.getState(), name),
    );
    const results = await readCollections(storage, names);
    const state = store.getState();
    const values: Record<string, unknown> = {};
    for (const result of results) {
      const { name } = result;
      // An entry exists only after a failed read, and holds the state at the time of that read.
      const hasUnsavedChanges = savedValues.has(name) && savedValues.get(name) !== state[name];
      if (result.status === 'loaded') {
        const { merge } = getCollection(name);
        values[name] = hasUnsavedChanges && merge ? merge(result.value, state[name]) : result.value;
        savedValues.set(name, result.value);
      } else if (!hasUnsavedChanges) {
        savedValues.set(name, state[name]);
      }
    }
    const getNames = (status: string): CollectionName[] =>
      results.filter((result) => result.status === status).map(({ name }) => name);
    store.dispatch(
      collectionsRead({
        values,
        unreadableNames: getNames('unreadable'),
        corruptNames: getNames('corrupt'),
      }),
    );
  }

  async function writeChangedCollections(): Promise<boolean> {
    clearTimeout(retryTimer);
    const state = store.getState();
    const names = getChangedNames(state);
    try {
      if (names.length > 0) {
        await storage.setMany(
          Object.fromEntries(
            names.map((name) => [getStorageKey(name), serializeCollection(name, state[name])]),
          ),
        );
        names.forEach((name) => savedValues.set(name, state[name]));
      }
      if (hasCorruptCopiesToRemove) {
        await storage.removeMany(COLLECTION_NAMES.map(getCorruptCopyKey));
        hasCorruptCopiesToRemove = false;
      }
      store.dispatch(writeFinished({ isSuccess: true }));
      return true;
    } catch {
      store.dispatch(writeFinished({ isSuccess: false }));
      retryTimer = setTimeout(save, WRITE_RETRY_DELAY_MS);
      return false;
    }
  }

  function save(): Promise<boolean> {
    return enqueueOperation(writeChangedCollections);
  }

  function overwrite(names: CollectionName[]): Promise<boolean> {
    return enqueueOperation(() => {
      names.forEach((name) => savedValues.delete(name));
      return writeChangedCollections();
    });
  }

  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const hasNewChanges = getChangedNames(state).some(
      (name) => state[name] !== previousState[name],
    );
    previousState = state;
    if (hasNewChanges) {
      void save();
    }
  });

  return {
    async load() {
      await enqueueOperation(readUnloadedCollections);
      await save();
    },
    save,
    overwrite,
    replaceAll() {
      hasCorruptCopiesToRemove = true;
      return overwrite(COLLECTION_NAMES);
    },
  };
}
