import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GradientProps } from '../../src/services/nativeViews';

export function BrowserGradient({ colors, angle, style }: GradientProps): ReactElement {
  return (
    <View style={style}>
      <div style={{ flex: 1, background: `linear-gradient(${angle}deg, ${colors.join(', ')})` }} />
    </View>
  );
}
