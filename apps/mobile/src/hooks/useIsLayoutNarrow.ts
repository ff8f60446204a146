import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH_LIMIT = 360;

/** True when a small phone or large text leaves no width for decoration beside text. */
export function useIsLayoutNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH_LIMIT;
}
