import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Text } from 'react-native-svg';

import { useWeightScale } from '../../../hooks/useWeightScale';
import { fonts, useTheme } from '../../../theme';
import { type ChartGeometry, getWeekTicks, getWeightTicks, type PlotArea } from './chartGeometry';

interface ChartAxesProps {
  geometry: ChartGeometry;
  area: PlotArea;
  weekLabelY: number;
}

const FONT_SIZE = 14;

export function ChartAxes({ geometry, area, weekLabelY }: ChartAxesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scale = useWeightScale();
  const unit = t(`common.units.${scale.major?.unit ?? scale.unit}`);
  const weightTicks = getWeightTicks(geometry, scale.metricFactor * (scale.major?.size ?? 1));
  const textProps = { fontFamily: fonts.semiBold, fontSize: FONT_SIZE, fill: colors.textMuted };
  return (
    <>
      {weightTicks.map(({ value, y }, index) => (
        <Fragment key={value}>
          <Line x1={area.left} x2={area.right} y1={y} y2={y} stroke={colors.outline} />
          <Text {...textProps} x={0} y={y + FONT_SIZE / 3}>
            {index === 0 ? `${value} ${unit}` : value}
          </Text>
        </Fragment>
      ))}
      {getWeekTicks(geometry).map(({ week, x }, index) => (
        <Text key={week} {...textProps} x={x} y={weekLabelY} textAnchor="middle">
          {index === 0 ? t('common.week', { week }) : week}
        </Text>
      ))}
    </>
  );
}
