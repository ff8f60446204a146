import type { ReactElement } from 'react';
import { type ImageSourcePropType, StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '../../hooks/useIsLayoutNarrow';
import { type Tone, useTheme } from '../../theme';
import { Illustration } from '../ui/Illustration';

interface ThumbnailProps {
  source: ImageSourcePropType;
  tone: Tone;
}

export function Thumbnail({ source, tone }: ThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const size = useIsLayoutNarrow() ? 32 : 56;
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
