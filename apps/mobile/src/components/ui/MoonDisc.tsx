import { memo, type ReactElement, type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import type { Theme } from '../../theme';

interface MoonDiscProps {
  diameter: number;
  theme: Theme;
  /** SVG shapes drawn over the disc, in a 100 × 100 box. */
  children?: ReactNode;
}

export const MoonDisc = memo(function MoonDisc({
  diameter,
  theme: { colors, isDark },
  children,
}: MoonDiscProps): ReactElement {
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
      <Circle
        cx={50}
        cy={50}
        r={49.5}
        fill={`url(#${gradientId})`}
        stroke={isDark ? colors.accent : 'none'}
      />
      {children}
    </Svg>
  );
});
