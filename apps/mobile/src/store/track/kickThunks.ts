import { nanoid } from '@reduxjs/toolkit';

import { toTimestamp } from '../../domain/calendarDate';
import {
  addKick,
  closeKickSession,
  createKickSession,
  getKickDeadline,
  type KickSession,
  removeLastKick,
} from '../../domain/kickSession';
import type { AppThunk } from '../types';
import { runningKickSessionChanged, selectRunningKickSession } from './runningKickSessionSlice';
import { kickSessionClosed, kickSessionReopened } from './trackActions';

export function startKickSession(): AppThunk {
  return (dispatch, getState) => {
    if (!selectRunningKickSession(getState())) {
      dispatch(runningKickSessionChanged(createKickSession(nanoid(), Date.now())));
    }
  };
}

/**
 * Closes the running session at its deadline if that has passed. Returns it if it still runs. A
 * session that a corrected device clock has left in the future restarts now, with its kicks.
 */
export function enforceKickDeadline(): AppThunk<KickSession | null> {
  return (dispatch, getState) => {
    const session = selectRunningKickSession(getState());
    if (!session) {
      return null;
    }
    if (Date.now() < Date.parse(session.startedAt)) {
      const restartedSession = { ...session, startedAt: toTimestamp(Date.now()) };
      dispatch(runningKickSessionChanged(restartedSession));
      return restartedSession;
    }
    if (Date.now() < getKickDeadline(session)) {
      return session;
    }
    const closedSession = closeKickSession(session, getKickDeadline(session));
    dispatch(kickSessionClosed({ session: closedSession, hasTimedOut: true }));
    return null;
  };
}

/** Returns the updated session, or null when the kick was not counted. */
export function recordKick(): AppThunk<KickSession | null> {
  return (dispatch) => {
    const previousSession = dispatch(enforceKickDeadline());
    const session = previousSession && addKick(previousSession, Date.now());
    if (!session || session === previousSession) {
      return null;
    }
    dispatch(
      session.status === 'done'
        ? kickSessionClosed({ session, hasTimedOut: false })
        : runningKickSessionChanged(session),
    );
    return session;
  };
}

/** Reopens `session` if its last kick closed it. */
export function undoLastKick(session: KickSession): AppThunk {
  return (dispatch) => {
    const createAction =
      session.status === 'done' ? kickSessionReopened : runningKickSessionChanged;
    dispatch(createAction(removeLastKick(session)));
  };
}

/** Returns the closed session, or null when none was running or it had timed out. */
export function finishKickSession(): AppThunk<KickSession | null> {
  return (dispatch) => {
    const runningSession = dispatch(enforceKickDeadline());
    if (!runningSession) {
      return null;
    }
    const session = closeKickSession(runningSession, Date.now());
    dispatch(kickSessionClosed({ session, hasTimedOut: false }));
    return session;
  };
}
