import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';

/** A soft disc of light, centred in its parent and free to overflow it. Place it first. */
export const HeroGlow = memo(function HeroGlow({ diameter }: { diameter: number }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const radius = diameter / 2;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.glow]}>
      <View>
        <Svg width={diameter} height={diameter}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0.4} stopColor={colors.heroGlow} stopOpacity={0.55} />
              <Stop offset={0.7} stopColor={colors.heroGlow} stopOpacity={0.16} />
              <Stop offset={1} stopColor={colors.heroGlow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
