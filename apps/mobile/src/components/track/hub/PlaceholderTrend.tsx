import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type Tone, useTheme } from '../../../theme';
import { TREND_HEIGHT, useTrendWidth } from './trendSize';

/** Drawn in a 148 × 64 view box. */
const SHAPES = {
  slope: 'M3 58C40 57 60 48 85 36S125 16 145 10',
  waves: 'M3 60C16 60 16 39 27 39S38 60 50 60S62 26 73 26S85 60 97 60S109 9 120 9S132 60 145 60',
};

interface PlaceholderTrendProps {
  shape: keyof typeof SHAPES;
  tone: Tone;
}

/** A dotted sketch that stands where the trend will be. */
export function PlaceholderTrend({ shape, tone }: PlaceholderTrendProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={useTrendWidth()} height={TREND_HEIGHT} viewBox="0 0 148 64">
      <Path
        d={SHAPES[shape]}
        fill="none"
        stroke={colors[tone]}
        strokeOpacity={0.7}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="2 6"
      />
    </Svg>
  );
}
