import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../../theme';
import { getMoonOffsets } from '../../ui/moonGeometry';
import { useCounterDiameter } from '../CounterButton';

const MOON_DIAMETER = 18;
const RING_GAP = 24;
const FADE_DURATION_MS = 250;

/** Ten moons around the counter button, of which the first `litCount` are lit. */
export function KickMoons({ litCount }: { litCount: number }): ReactElement {
  const styles = useStyles();
  const offsets = getMoonOffsets(useCounterDiameter() / 2 + RING_GAP);
  return (
    <>
      {offsets.map(({ x, y }, index) => (
        <View
          key={index}
          style={[styles.moon, { transform: [{ translateX: x }, { translateY: y }] }]}
        >
          <MoonLight isLit={index < litCount} isLatest={index === litCount - 1} />
        </View>
      ))}
    </>
  );
}

const MoonLight = memo(function MoonLight({
  isLit,
  isLatest,
}: {
  isLit: boolean;
  isLatest: boolean;
}): ReactElement {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isLit ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  return <Animated.View style={[styles.light, isLatest && styles.halo, fadeStyle]} />;
});

const circle = { width: MOON_DIAMETER, height: MOON_DIAMETER, borderRadius: MOON_DIAMETER / 2 };

const useStyles = createThemedStyles(({ colors }) => ({
  moon: { ...circle, position: 'absolute', boxShadow: `inset 0 0 0 1.5px ${colors.onHeroMuted}99` },
  light: { ...circle, backgroundColor: colors.highlight },
  halo: { boxShadow: `0 0 0 4px ${colors.highlight}47` },
}));
