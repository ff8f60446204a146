import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { MOON_COUNT } from '../../domain/gestation';
import { useTheme } from '../../theme';
import { HeroGlow } from '../ui/HeroGlow';
import { getMoonOffsets, getMoonPhasePath } from '../ui/moonGeometry';
import { StarField } from '../ui/StarField';

interface MoonPhaseRingProps {
  /** The size of `children`, around which the ring is drawn. */
  centerSize: number;
  /** How many moons are lit, 0 to 10. */
  litCount: number;
  /** Circles the last lit moon. */
  isInProgress?: boolean;
  children: ReactNode;
}

const RING_TO_CENTER_RATIO = 124 / 230;
const MOON_RADIUS = 7.5;
const HALO_RADIUS = 13;

/** Ten waxing moons, one for every 28 days. */
export function MoonPhaseRing({
  centerSize,
  litCount,
  isInProgress = false,
  children,
}: MoonPhaseRingProps): ReactElement {
  const { colors } = useTheme();
  const ringRadius = centerSize * RING_TO_CENTER_RATIO;
  const halfSize = ringRadius + HALO_RADIUS + 1;
  const overhang = halfSize - centerSize / 2;
  return (
    <View style={[styles.ring, { height: centerSize, marginTop: overhang }]}>
      <HeroGlow diameter={centerSize * 1.65} />
      <StarField height={centerSize + overhang} />
      <View>{children}</View>
      <View aria-hidden style={[styles.moons, { top: -overhang }]}>
        <Svg width={halfSize * 2} height={halfSize * 2}>
          {getMoonOffsets(ringRadius).map(({ x, y }, index) => (
            <G key={index} transform={`translate(${halfSize + x} ${halfSize + y})`}>
              <Circle r={MOON_RADIUS} fill={colors.onHero} opacity={0.2} />
              <Path
                d={getMoonPhasePath(MOON_RADIUS, (index + 1) / MOON_COUNT)}
                fill={index < litCount ? colors.highlight : colors.heroFill}
              />
              {isInProgress && index === litCount - 1 && (
                <Circle r={HALO_RADIUS} fill="none" stroke={colors.highlight} strokeWidth={1.5} />
              )}
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  moons: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
});
