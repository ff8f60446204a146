import { useEffect, useState } from 'react';

import { buildGuideIndex, type GuideIndex } from '../content/guideSearch';

/** Starts to build the search index when the caller mounts. Returns null until it is built. */
export function useGuideIndex(): GuideIndex | null {
  const [index, setIndex] = useState<GuideIndex | null>(null);
  useEffect(() => {
    buildGuideIndex().then(setIndex);
  }, []);
  return index;
}
