import { exerciseCollections } from '../exercise';
import { photoCollections } from '../photos';
import { preferencesCollection } from '../preferencesSlice';
import { pregnanciesCollection } from '../pregnanciesSlice';
import type { RootState } from '../rootReducer';
import { trackCollections } from '../track';
import { widgetCollections } from '../widget';
import type { Collection } from './collection';

const collections = {
  pregnancies: pregnanciesCollection,
  preferences: preferencesCollection,
  ...exerciseCollections,
  ...photoCollections,
  ...trackCollections,
  ...widgetCollections,
} satisfies { [Name in keyof RootState]?: Collection<RootState[Name]> };

/** A key of the root state whose value is stored. */
export type CollectionName = keyof typeof collections;
export type StoredState = Pick<RootState, CollectionName>;

export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];

export function getCollection(name: CollectionName): Collection<unknown> {
  return collections[name];
}
