import type { z } from 'zod';

/** How one slice of state is stored under its own storage key. */
export interface Collection<Value> {
  /** Raise it when the shape changes, and convert the older versions in `parseCollection`. */
  version: number;
  schema: z.ZodType<Value>;
  /** Returns what users call this data, for messages about it. */
  getLabel(): string;
  /**
   * Combines a value that loaded late, after a read error, with the changes made in the meantime.
   * Without it the stored value replaces them.
   */
  merge?(storedValue: Value, currentValue: Value): Value;
}

/** A `merge` for lists of records: the stored ones, then the current ones with other ids. */
export function mergeById<Item extends { id: string }>(
  storedItems: Item[],
  currentItems: Item[],
): Item[] {
  const storedIds = new Set(storedItems.map(({ id }) => id));
  return [...storedItems, ...currentItems.filter(({ id }) => !storedIds.has(id))];
}
