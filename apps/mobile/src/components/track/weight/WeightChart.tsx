import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { PREGNANCY_LENGTH_DAYS } from '../../../domain/gestation';
import type { WeightPoint } from '../../../domain/weightEntry';
import type { GainBand } from '../../../domain/weightGain';
import { useWeightScale } from '../../../hooks/useWeightScale';
import { formatMeasurement } from '../../../i18n/measurementText';
import { formatWeightChartLabel } from '../../../i18n/trackText';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, radii, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { ChartAxes } from './ChartAxes';
import { buildChartGeometry, filterSpacedPoints, findNearestPoint } from './chartGeometry';

interface WeightChartProps {
  /** Newest first. It can be empty only when there is a `band`. */
  points: readonly WeightPoint[];
  band: GainBand | null;
  width: number;
}

const HEIGHT = 224;
const INSETS = { left: 46, right: 10, top: 34, bottom: 34 };
const TOOLTIP_OFFSET = 62;

/** Touching or dragging across the chart selects the nearest entry. The latest is the default. */
export function WeightChart({ points, band, width }: WeightChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const scale = useWeightScale();
  const [selectedId, setSelectedId] = useState<string>();
  const area = useMemo(
    () => ({ ...INSETS, right: width - INSETS.right, bottom: HEIGHT - INSETS.bottom }),
    [width],
  );
  const geometry = useMemo(() => {
    const lastDay = Math.max(PREGNANCY_LENGTH_DAYS, points[0]?.gestationalDays ?? 0);
    return buildChartGeometry({ points, band, area, lastDay });
  }, [points, band, area]);
  const { plottedPoints, linePath, bandPaths } = geometry;
  const selected = plottedPoints.find(({ point }) => point.id === selectedId) ?? plottedPoints[0];
  const tooltipTop = Math.max(0, (selected?.y ?? 0) - TOOLTIP_OFFSET);

  const selectNearestPoint = ({ nativeEvent }: GestureResponderEvent): void =>
    setSelectedId(findNearestPoint(plottedPoints, nativeEvent.locationX)?.point.id);

  return (
    <View
      accessible
      role="img"
      aria-label={formatWeightChartLabel(points, band, scale)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectNearestPoint}
      onResponderRelease={selectNearestPoint}
    >
      <View style={styles.drawing}>
        <Svg width={width} height={HEIGHT}>
          <ChartAxes geometry={geometry} area={area} weekLabelY={HEIGHT - 6} />
          {bandPaths && (
            <>
              <Path testID="gain-band" d={bandPaths.area} fill={colors.chartBand} />
              <Path d={bandPaths.edges} fill="none" stroke={colors.success} strokeDasharray="3 4" />
            </>
          )}
          {selected && (
            <Line
              x1={selected.x}
              x2={selected.x}
              y1={tooltipTop + 8}
              y2={area.bottom + 12}
              stroke={colors.accent}
              strokeOpacity={0.35}
            />
          )}
          <Path
            d={linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {filterSpacedPoints(plottedPoints).map(({ point, x, y }) => (
            <Circle
              key={point.id}
              cx={x}
              cy={y}
              r={3.5}
              fill={colors.surface}
              stroke={colors.accent}
              strokeWidth={2}
            />
          ))}
          {selected && (
            <Circle
              testID="selected-point"
              cx={selected.x}
              cy={selected.y}
              r={7}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={2}
            />
          )}
        </Svg>
        {selected && (
          // The spacers divide the free width as the point divides the chart, so the tooltip stays
          // over the point and inside the chart without being measured.
          <View style={[styles.tooltipRow, { top: tooltipTop }]}>
            <View style={{ flex: selected.x }} />
            <View style={styles.tooltip}>
              <AppText
                variant="caption"
                color="onInverse"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {t('track.weight.tooltip', {
                  week: selected.point.week,
                  weight: formatMeasurement(selected.point.weightKg, scale),
                })}
              </AppText>
            </View>
            <View style={{ flex: width - selected.x }} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // `locationX` is relative to the touched view, which must be the chart and not a shape in it.
  drawing: { pointerEvents: 'none' },
  tooltipRow: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  tooltip: {
    paddingHorizontal: 10,
    paddingTop: 4,
    paddingBottom: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
}));
