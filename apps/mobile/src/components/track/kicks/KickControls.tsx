import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { KickSession } from '../../../domain/kickSession';
import { getDurationMs, SECOND_MS } from '../../../domain/timeSpan';
import { formatTimer } from '../../../i18n/dateText';
import { spacing } from '../../../theme';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { ElapsedTime } from '../ElapsedTime';
import { HeroStats } from '../HeroStats';

interface KickControlsProps {
  /** Null shows the instructions instead. */
  session: KickSession | null;
  onUndo(): void;
  onFinish(): void;
}

export function KickControls({ session, onUndo, onFinish }: KickControlsProps): ReactElement {
  const { t } = useTranslation();

  if (!session) {
    return (
      <View style={[styles.controls, styles.instructions]}>
        <AppText role="heading" variant="heading" color="onHero" align="center">
          {t('track.kicks.idleTitle')}
        </AppText>
        <AppText color="onHeroMuted" align="center">
          {t('track.kicks.idleMessage')}
        </AppText>
      </View>
    );
  }

  const elapsedTime =
    session.status === 'running' ? (
      <ElapsedTime startedAt={session.startedAt} variant="heading" color="onHero" />
    ) : (
      formatTimer(getDurationMs(session) / SECOND_MS)
    );
  return (
    <View style={styles.controls}>
      <HeroStats
        stats={[
          {
            label: t('track.kicks.progressLabel'),
            value: t('track.kicks.progress', { count: session.count }),
          },
          { label: t('track.kicks.elapsedLabel'), value: elapsedTime },
        ]}
      />
      <View style={styles.buttons}>
        <ActionButton
          label={t('common.undo')}
          accessibilityLabel={t('track.kicks.undoLastKick')}
          icon="undo-variant"
          variant="onHeroTonal"
          isCompact
          isDisabled={session.count === 0}
          onPress={onUndo}
          style={styles.button}
        />
        <ActionButton
          label={t('track.kicks.finish')}
          icon="check"
          variant="onHero"
          isCompact
          onPress={onFinish}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Both states have the same height, so that starting a count moves nothing.
  controls: { minHeight: 106, gap: spacing.md, paddingHorizontal: spacing.gutter },
  instructions: { gap: spacing.xs, paddingHorizontal: spacing.xxl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
