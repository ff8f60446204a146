import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, durationsMs, radii } from '../../theme';
import { ListRow } from '../ui/ListRow';

const TRACK_WIDTH = 52;
const TRACK_PADDING = 3;
const THUMB_DIAMETER = 26;
const THUMB_TRAVEL = TRACK_WIDTH - 2 * TRACK_PADDING - THUMB_DIAMETER;
const THUMB_ANIMATION = { duration: durationsMs.fade };

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, since the platform's switch is smaller than a touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_ANIMATION) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      style={({ pressed }) => pressed && styles.pressed}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={label}
        trailing={
          <View style={[styles.track, isOn && styles.onTrack]}>
            <Animated.View style={[styles.thumb, thumbPosition]} />
          </View>
        }
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.surfaceTint },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.outlineStrong,
  },
  onTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
}));
