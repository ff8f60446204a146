import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWarningAnnouncement } from '../../hooks/useWarningAnnouncement';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactElement {
  useWarningAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" color="critical" size={19} />
      <AppText role="alert" variant="caption" color="critical" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginTop: 2 },
  message: { flex: 1 },
});
