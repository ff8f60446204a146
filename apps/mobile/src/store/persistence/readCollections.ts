import type { KeyValueStorage } from '../../services/device';
import type { CollectionName } from './collections';
import { getCorruptCopyKey, getStorageKey, parseCollection } from './storageFormat';

export type ReadResult =
  | { name: CollectionName; status: 'loaded'; value: unknown }
  | { name: CollectionName; status: 'absent' | 'corrupt' | 'unreadable' };

/** Reads `names` in one batch. If the batch fails, reads each alone to isolate the failing key. */
export async function readCollections(
  storage: KeyValueStorage,
  names: CollectionName[],
): Promise<ReadResult[]> {
  try {
    return await readBatch(storage, names);
  } catch {
    const results = await Promise.all(
      names.map((name) =>
        readBatch(storage, [name]).catch((): ReadResult[] => [{ name, status: 'unreadable' }]),
      ),
    );
    return results.flat();
  }
}

async function readBatch(storage: KeyValueStorage, names: CollectionName[]): Promise<ReadResult[]> {
  const texts = await storage.getMany(names.map(getStorageKey));
  return Promise.all(
    names.map((name) => toReadResult(storage, name, texts[getStorageKey(name)] ?? null)),
  );
}

/** Rejects when a corrupt value cannot be copied, so that its key stays closed to writes. */
async function toReadResult(
  storage: KeyValueStorage,
  name: CollectionName,
  text: string | null,
): Promise<ReadResult> {
  if (text === null) {
    return { name, status: 'absent' };
  }
  try {
    return { name, status: 'loaded', value: parseCollection(name, text) };
  } catch {
    await copyCorruptValue(storage, name, text);
    return { name, status: 'corrupt' };
  }
}

/** Appends `text` as a line, because an earlier copy may hold the only trace of older records. */
async function copyCorruptValue(
  storage: KeyValueStorage,
  name: CollectionName,
  text: string,
): Promise<void> {
  const key = getCorruptCopyKey(name);
  const earlierCopy = (await storage.getMany([key]))[key];
  if (!earlierCopy?.endsWith(text)) {
    await storage.setMany({ [key]: earlierCopy ? `${earlierCopy}\n${text}` : text });
  }
}
