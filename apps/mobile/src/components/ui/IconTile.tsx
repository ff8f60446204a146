import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'accent',
  size = 44,
  shape = 'square',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? size / 2 : size / 3,
    backgroundColor: colors[`${tone}Soft`],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} color={tone} size={Math.max(22, size / 2)} />
    </View>
  );
});

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
