import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';

interface ButtonRowProps {
  buttons: ComponentProps<typeof ActionButton>[];
  isCompact?: boolean;
}

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ buttons, isCompact }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <ActionButton key={index} {...button} isCompact={isCompact} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
