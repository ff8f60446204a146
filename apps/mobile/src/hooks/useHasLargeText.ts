import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '../theme';

/** True when the system text size leaves no room for a picture beside a column of text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= COMPACT_FONT_SCALE_LIMIT;
}
