import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import {
  type Contraction,
  filterLastHour,
  isRunning,
  summarizeLastHour,
} from '../../../domain/contraction';
import { getDurationMs, HOUR_MS, SECOND_MS } from '../../../domain/timeSpan';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatDuration } from '../../../i18n/trackText';
import { contractionDeleted, contractionRestored } from '../../../store/track/contractionsSlice';
import { selectRunningContraction } from '../../../store/track/historySelectors';
import { toggleContractionTimer } from '../../../store/track/toggleContractionTimer';
import { MIN_TOUCH_TARGET, spacing, type TextVariant } from '../../../theme';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { HeroSection } from '../../ui/HeroSection';
import { Icon } from '../../ui/Icon';
import { CounterButton, REGULAR_COUNTER_DIAMETER, useCounterDiameter } from '../CounterButton';
import { CounterCaption } from '../CounterCaption';
import { ElapsedTime } from '../ElapsedTime';
import { showUndoSnackbar } from '../showUndoSnackbar';
import { BreathingRings } from './BreathingRings';
import { ContractionStats } from './ContractionStats';

const SUMMARY_REFRESH_MS = 10 * SECOND_MS;

export function ContractionTimer({ contractions }: { contractions: Contraction[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const diameter = useCounterDiameter();
  const currentTime = useCurrentTime(SUMMARY_REFRESH_MS);
  const runningContraction = useAppSelector(selectRunningContraction);
  const isTiming = runningContraction !== null;
  const latest = runningContraction ?? filterLastHour(contractions, currentTime)[0];
  useKeepAwake(latest !== undefined);

  const toggleTimer = (): void => {
    const contraction = dispatch(toggleContractionTimer());
    if (!contraction) {
      return;
    }
    haptics.play('light');
    // Screen readers read the button's label in place of the time inside it.
    AccessibilityInfo.announceForAccessibility(
      isRunning(contraction)
        ? t('track.contractions.started')
        : t('track.contractions.stopped', { duration: formatDuration(getDurationMs(contraction)) }),
    );
  };

  const discardContraction = (contraction: Contraction): void => {
    dispatch(contractionDeleted(contraction.id));
    showUndoSnackbar(t('track.contractions.discarded'), () =>
      dispatch(contractionRestored(contraction)),
    );
  };

  return (
    <HeroSection>
      <CounterButton
        label={t(isTiming ? 'track.contractions.stopLabel' : 'track.contractions.startLabel')}
        onPress={toggleTimer}
        decoration={<BreathingRings isAnimated={isTiming} />}
      >
        {latest ? (
          <>
            <CounterCaption
              variant={isTiming ? 'label' : 'caption'}
              text={t(isTiming ? 'track.contractions.timing' : 'track.contractions.resting')}
            />
            <ElapsedTime
              key={latest.id}
              startedAt={latest.startedAt}
              variant={getTimerVariant(currentTime - Date.parse(latest.startedAt), diameter)}
              color="onCounterButton"
            />
            <CounterCaption
              variant="subheading"
              icon={isTiming ? 'stop' : 'play'}
              text={t(isTiming ? 'track.contractions.tapToStop' : 'track.contractions.tapToStart')}
            />
          </>
        ) : (
          <>
            <Icon name="timer-outline" color="onCounterButton" size={60} />
            <CounterCaption variant="title" text={t('track.contractions.start')} />
          </>
        )}
      </CounterButton>
      <View style={styles.controls}>
        <ContractionStats summary={summarizeLastHour(contractions, currentTime)} />
        <View style={styles.footer}>
          {runningContraction ? (
            <ActionButton
              label={t('track.contractions.discard')}
              variant="onHeroPlain"
              icon="close"
              isCompact
              onPress={() => discardContraction(runningContraction)}
            />
          ) : (
            <AppText variant="caption" color="onHeroMuted" align="center">
              {t('track.contractions.hint')}
            </AppText>
          )}
        </View>
      </View>
    </HeroSection>
  );
}

/** Returns the largest text size at which the elapsed time fits in the button. */
function getTimerVariant(elapsedMs: number, diameter: number): TextVariant {
  if (elapsedMs >= HOUR_MS) {
    return 'title';
  }
  return diameter === REGULAR_COUNTER_DIAMETER ? 'displayLarge' : 'countdown';
}

const styles = StyleSheet.create({
  controls: { marginBottom: -spacing.md, paddingHorizontal: spacing.gutter },
  footer: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
