import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { lightTheme } from '../../theme';

const CRATERS = [
  { cx: 33, cy: 32, r: 10 },
  { cx: 62, cy: 25, r: 4.5 },
  { cx: 82, cy: 38, r: 3 },
  { cx: 66, cy: 60, r: 14 },
  { cx: 18, cy: 52, r: 3 },
  { cx: 34, cy: 68, r: 6.5 },
  { cx: 50, cy: 85, r: 3 },
];

/** Pale in both themes, since it is only drawn on the hero gradient. */
export function FullMoon({ diameter }: { diameter: number }): ReactElement {
  const { colors } = lightTheme;
  const gradientId = useId();
  return (
    <Svg aria-hidden width={diameter} height={diameter} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId} cx="40%" cy="32%" r="75%">
          <Stop offset={0} stopColor={colors.counterButtonCenter} />
          <Stop offset={0.6} stopColor={colors.counterButtonMiddle} />
          <Stop offset={1} stopColor={colors.counterButtonEdge} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      {CRATERS.map((crater) => (
        <Circle key={crater.cx} {...crater} fill={colors.secondary} opacity={0.11} />
      ))}
    </Svg>
  );
}
