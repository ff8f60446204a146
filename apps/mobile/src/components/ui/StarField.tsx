import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

const SPARKLE_PATH = 'M0-1Q.14-.14 1 0Q.14.14 0 1Q-.14.14-1 0Q-.14-.14 0-1Z';

/** `x` and `y` are fractions of the field's width and height. */
const SPARKLES = [
  { x: 0.09, y: 0.2, radius: 6 },
  { x: 0.91, y: 0.17, radius: 8 },
  { x: 0.1, y: 0.92, radius: 5 },
];
const DOTS = [
  { x: 0.16, y: 0.1 },
  { x: 0.04, y: 0.37 },
  { x: 0.06, y: 0.61 },
  { x: 0.81, y: 0.04 },
  { x: 0.96, y: 0.49 },
  { x: 0.94, y: 0.73 },
  { x: 0.88, y: 0.97 },
];

interface StarFieldProps {
  height: number;
  /** Defaults to the window's width. */
  width?: number;
}

/** Stars behind the content of its parent, centred in it. Place it first. */
export const StarField = memo(function StarField({ height, width }: StarFieldProps): ReactElement {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const fieldWidth = width ?? window.width;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.field]}>
      <View>
        <Svg width={fieldWidth} height={height}>
          {SPARKLES.map(({ x, y, radius }) => (
            <Path
              key={x}
              d={SPARKLE_PATH}
              fill={colors.highlight}
              opacity={0.85}
              transform={`translate(${x * fieldWidth} ${y * height}) scale(${radius})`}
            />
          ))}
          {DOTS.map(({ x, y }) => (
            <Circle
              key={x}
              cx={x * fieldWidth}
              cy={y * height}
              r={1.2}
              fill={colors.onHero}
              opacity={0.5}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  field: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
