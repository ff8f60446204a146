import { z } from 'zod';

import { type CollectionName, getCollection } from './collections';

export function getStorageKey(name: CollectionName): string {
  return `tenmoons.${name}`;
}

export function getCorruptCopyKey(name: CollectionName): string {
  return `${getStorageKey(name)}.corrupt`;
}

export function serializeCollection(name: CollectionName, data: unknown): string {
  return JSON.stringify({ version: getCollection(name).version, data });
}

/** Throws when `text` is not JSON, has another version or fails the collection's schema. */
export function parseCollection(name: CollectionName, text: string): unknown {
  const { version, schema } = getCollection(name);
  return z.object({ version: z.literal(version), data: schema }).parse(JSON.parse(text)).data;
}
