import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';

interface GradientFillProps {
  colors: string[];
  /** Degrees, as in CSS: 180 runs from top to bottom. */
  angle?: number;
  borderRadius?: number;
}

/** Fills its parent. It clips itself, so the parent can keep a shadow. Place it first. */
export function GradientFill({
  colors,
  angle = 180,
  borderRadius,
}: GradientFillProps): ReactElement {
  const { Gradient } = useServices().views;
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip, { borderRadius }]}>
      <Gradient colors={colors} angle={angle} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden', pointerEvents: 'none' } });
