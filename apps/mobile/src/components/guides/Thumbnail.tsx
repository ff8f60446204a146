import type { ReactElement } from 'react';
import { type ImageSourcePropType, StyleSheet, View } from 'react-native';

import { radii, type Tone, useTheme } from '../../theme';
import { Illustration } from '../ui/Illustration';

interface ThumbnailProps {
  source: ImageSourcePropType;
  tone: Tone;
}

export function Thumbnail({ source, tone }: ThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Illustration source={source} width={36} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
});
