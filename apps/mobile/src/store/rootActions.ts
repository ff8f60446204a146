import { createAction } from '@reduxjs/toolkit';

/** `values` maps keys of the root state to their validated stored values. */
export const collectionsRead = createAction<{
  values: Record<string, unknown>;
  unreadableNames: string[];
  corruptNames: string[];
}>('storage/collectionsRead');

/** Resets every slice to its initial state, except those that the root reducer retains. */
export const allDataDeleted = createAction('storage/allDataDeleted');
