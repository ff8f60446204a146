import { i18n } from '../../i18n';
import type { Collection } from '../persistence/collection';
import type { RootState } from '../rootReducer';
import { photoDiarySlice } from './photoDiarySlice';
import { type PhotoDiary, photoDiarySchema } from './photoDiaryState';
import { photoQueueSlice } from './photoQueueSlice';

export { selectPhotoCount } from './photoSelectors';

export const photoReducers = {
  photoDiary: photoDiarySlice.reducer,
  photoQueue: photoQueueSlice.reducer,
};

/** It needs no `merge`, because nothing changes the diary while it is unreadable. */
const photoDiaryCollection: Collection<PhotoDiary> = {
  version: 1,
  schema: photoDiarySchema,
  getLabel: () => i18n.t('photos.storageLabel'),
};

export const photoCollections = { photoDiary: photoDiaryCollection };

/** The slices that "Delete all my data" does not reset. They still receive `allDataDeleted`. */
export function selectPhotoStateAfterDeletion(state: RootState): Partial<RootState> {
  return { photoDiary: state.photoDiary, photoQueue: state.photoQueue };
}
