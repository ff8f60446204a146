import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface SheetMessageProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
}

/** The centred top of a sheet that asks a question or gives advice. */
export function SheetMessage({ title, message, icon, tone }: SheetMessageProps): ReactElement {
  return (
    <View style={styles.message}>
      {icon && <IconTile icon={icon} tone={tone} size={84} shape="circle" />}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText align="center">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
});
