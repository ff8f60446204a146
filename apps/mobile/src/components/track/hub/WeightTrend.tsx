import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { DAYS_PER_WEEK } from '../../../domain/gestation';
import type { WeightPoint } from '../../../domain/weightEntry';
import type { GainBand } from '../../../domain/weightGain';
import { useTheme } from '../../../theme';
import { buildChartGeometry } from '../weight/chartGeometry';
import { TREND_HEIGHT, useTrendWidth } from './trendSize';

interface WeightTrendProps {
  /** Newest first, and not empty. */
  points: readonly WeightPoint[];
  band: GainBand | null;
}

const INSET = 6;

export function WeightTrend({ points, band }: WeightTrendProps): ReactElement {
  const { colors } = useTheme();
  const width = useTrendWidth();
  const { plottedPoints, linePath, bandPaths } = buildChartGeometry({
    points,
    band,
    area: { left: INSET, right: width - INSET, top: INSET, bottom: TREND_HEIGHT - INSET },
    lastDay: (points[0]?.gestationalDays ?? 0) + DAYS_PER_WEEK,
  });
  const [latest] = plottedPoints;
  return (
    <Svg width={width} height={TREND_HEIGHT}>
      {bandPaths && <Path d={bandPaths.area} fill={colors.success} fillOpacity={0.2} />}
      <Path
        d={linePath}
        fill="none"
        stroke={colors.success}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {latest && (
        <Circle
          cx={latest.x}
          cy={latest.y}
          r={5}
          fill={colors.success}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
