import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing, type TextVariant, typography } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BulletListProps {
  items: readonly string[];
  markerColor: ColorName;
  marker?: IconName;
  variant?: TextVariant;
}

export function BulletList({
  items,
  markerColor,
  marker = 'circle-medium',
  variant = 'body',
}: BulletListProps): ReactElement {
  const markerStyle = { height: typography[variant].lineHeight + 2 };
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <View style={[styles.marker, markerStyle]}>
            <Icon name={marker} color={markerColor} size={20} />
          </View>
          <AppText variant={variant} style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: 10 },
  marker: { justifyContent: 'center' },
  text: { flex: 1 },
});
