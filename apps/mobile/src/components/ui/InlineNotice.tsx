import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface InlineNoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function InlineNotice({
  message,
  tone = 'accent',
  icon = 'information-outline',
  children,
}: InlineNoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]}>
      <View style={styles.row}>
        <Icon name={icon} color={tone} size={20} />
        <AppText variant="caption" color={tone} style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.field },
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
