import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoutineStage } from '../../content/routines';
import { spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { BulletList } from '../ui/BulletList';
import { IconTile } from '../ui/IconTile';
import { InlineNotice } from '../ui/InlineNotice';
import { ModalSheet } from '../ui/ModalSheet';

interface SafetyNoteSheetProps {
  stage: RoutineStage;
  onConfirm(): void;
  onClose(): void;
}

export function SafetyNoteSheet({ stage, onConfirm, onClose }: SafetyNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('exercise.safety.title');
  const points = [
    { icon: 'account-heart-outline', text: t(`exercise.safety.${stage}.check`) },
    { icon: 'alert-circle-outline', text: t(`exercise.safety.${stage}.avoid`) },
    { icon: 'chat-outline', text: t('exercise.safety.pace') },
  ] as const;
  return (
    <ModalSheet label={title} onClose={onClose}>
      <View style={styles.header}>
        <IconTile icon="shield-check" tone="success" size={52} />
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
      </View>
      {points.map(({ icon, text }) => (
        <BulletList key={icon} items={[text]} marker={icon} markerColor="accent" />
      ))}
      <InlineNotice
        message={t(`exercise.safety.${stage}.stop`)}
        tone="critical"
        icon="hand-back-right-outline"
      />
      <ActionButton label={t('exercise.safety.confirm')} onPress={onConfirm} />
      <ActionButton
        label={t('exercise.safety.decline')}
        variant="plain"
        isCompact
        onPress={onClose}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
