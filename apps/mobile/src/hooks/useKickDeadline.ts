import { useEffect } from 'react';

import { getKickDeadline } from '../domain/kickSession';
import { enforceKickDeadline } from '../store/track/kickThunks';
import { selectRunningKickSession } from '../store/track/runningKickSessionSlice';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

/** Closes the running session at its deadline, and on foreground because timers stop meanwhile. */
export function useKickDeadline(): void {
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();
  const sessionId = useAppSelector((state) => selectRunningKickSession(state)?.id);

  useEffect(() => {
    let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

    function checkDeadline(): void {
      clearTimeout(deadlineTimer);
      const session = dispatch(enforceKickDeadline());
      if (session) {
        deadlineTimer = setTimeout(checkDeadline, getKickDeadline(session) - Date.now());
      }
    }

    checkDeadline();
    const unsubscribe = lifecycle.subscribe(checkDeadline);
    return () => {
      clearTimeout(deadlineTimer);
      unsubscribe();
    };
  }, [dispatch, lifecycle, sessionId]);
}
