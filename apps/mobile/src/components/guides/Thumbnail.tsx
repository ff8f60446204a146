import type { ReactElement } from 'react';
import { type ImageSourcePropType, StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Tone, useTheme } from '../../theme';
import { Illustration } from '../ui/Illustration';

interface ThumbnailProps {
  source: ImageSourcePropType;
  tone: Tone;
}

/** A narrower window gets a smaller tile, which leaves room for long words beside it. */
const NARROW_WINDOW_WIDTH = 360;

export function Thumbnail({ source, tone }: ThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const size = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 32 : 56;
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size / 3,
    backgroundColor: colors[`${tone}Soft`],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Illustration source={source} width={size * 0.65} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
