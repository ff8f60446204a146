import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that shrinks while pressed, or only dims when Reduce Motion is on. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps): ReactElement {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.shrunk;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { opacity: 0.9, transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.7 },
});
