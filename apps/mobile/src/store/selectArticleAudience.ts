import type { ArticleAudience } from '../content/articles';
import { selectGestation, selectIsAfterLoss } from './pregnanciesSlice';
import type { RootState } from './rootReducer';

export function selectArticleAudience(state: RootState): ArticleAudience {
  if (selectIsAfterLoss(state)) {
    return 'loss';
  }
  return selectGestation(state) === null ? 'newParents' : 'pregnancy';
}
