import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientProps } from '../services/nativeViews';

export function NativeGradient({ colors, angle, style }: GradientProps): ReactElement {
  const radians = (angle * Math.PI) / 180;
  const offsetX = Math.sin(radians) / 2;
  const offsetY = -Math.cos(radians) / 2;
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0.5 - offsetX, y: 0.5 - offsetY }}
      end={{ x: 0.5 + offsetX, y: 0.5 + offsetY }}
      style={style}
    />
  );
}
