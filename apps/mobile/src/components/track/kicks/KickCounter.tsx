import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { KickSession } from '../../../domain/kickSession';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  finishKickSession,
  recordKick,
  startKickSession,
  undoLastKick,
} from '../../../store/track/kickThunks';
import { selectRunningKickSession } from '../../../store/track/runningKickSessionSlice';
import { HeroSection } from '../../ui/HeroSection';
import { Icon } from '../../ui/Icon';
import { CounterButton } from '../CounterButton';
import { CounterCaption } from '../CounterCaption';
import { KickControls } from './KickControls';
import { KickMoons } from './KickMoons';
import { KickResultSheet } from './KickResultSheet';

/** The only subscriber to the running session on its screen, so a kick renders no history row. */
export function KickCounter(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const runningSession = useAppSelector(selectRunningKickSession);
  const [closedSession, setClosedSession] = useState<KickSession | null>(null);
  const session = runningSession ?? closedSession;
  useKeepAwake(runningSession !== null);

  const handleStart = (): void => {
    dispatch(startKickSession());
    haptics.play('light');
  };

  const announceCount = (count: number): void =>
    AccessibilityInfo.announceForAccessibility(t('track.kicks.kickCount', { count }));

  const handleKick = (): void => {
    const updatedSession = dispatch(recordKick());
    if (!updatedSession) {
      return;
    }
    const { count, status } = updatedSession;
    announceCount(count);
    haptics.play(status === 'done' ? 'success' : 'medium');
    if (status === 'done') {
      setClosedSession(updatedSession);
    }
  };

  const handleUndo = (): void => {
    if (session) {
      dispatch(undoLastKick(session));
      setClosedSession(null);
      announceCount(session.count - 1);
    }
  };

  return (
    <HeroSection>
      <CounterButton
        label={t(session ? 'track.kicks.kick' : 'track.kicks.start')}
        onPress={session ? handleKick : handleStart}
        decoration={<KickMoons litCount={session?.count ?? 0} />}
      >
        {session ? (
          <>
            <CounterCaption variant="counter" text={String(session.count)} />
            <CounterCaption variant="heading" icon="foot-print" text={t('track.kicks.kick')} />
          </>
        ) : (
          <>
            <Icon name="foot-print" color="onCounterButton" size={60} />
            <CounterCaption variant="title" text={t('track.kicks.start')} />
          </>
        )}
      </CounterButton>
      <KickControls
        session={session}
        onUndo={handleUndo}
        onFinish={() => setClosedSession(dispatch(finishKickSession()))}
      />
      {closedSession && (
        <KickResultSheet
          session={closedSession}
          onUndoLastKick={handleUndo}
          onClose={() => setClosedSession(null)}
        />
      )}
    </HeroSection>
  );
}
