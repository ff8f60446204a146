import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { SheetMessage } from '../ui/SheetMessage';

interface FullScreenErrorProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

export function FullScreenError({
  title,
  message,
  actionLabel,
  onAction,
}: FullScreenErrorProps): ReactElement {
  return (
    <ScrollView contentInsetAdjustmentBehavior="always" contentContainerStyle={styles.content}>
      <SheetMessage icon="weather-night" title={title} message={message} />
      <ActionButton label={actionLabel} onPress={onAction} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
});
