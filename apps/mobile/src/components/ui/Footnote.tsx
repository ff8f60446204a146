import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FootnoteProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function Footnote({ icon, text, color = 'textMuted' }: FootnoteProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={17} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1, paddingBottom: 1 },
});
