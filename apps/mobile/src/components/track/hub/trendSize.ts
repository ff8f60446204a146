import { useWindowDimensions } from 'react-native';

export const TREND_HEIGHT = 64;

const MAX_TREND_WIDTH = 148;
/** The gutters, the card's padding and the result beside the trend. */
const RESERVED_WIDTH = 216;

export function useTrendWidth(): number {
  return Math.min(MAX_TREND_WIDTH, useWindowDimensions().width - RESERVED_WIDTH);
}
