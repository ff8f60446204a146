import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { KickSession } from '../../domain/kickSession';
import { pregnancyUpdated } from '../pregnanciesSlice';

/** Moves the running session to the history. One action, so that both keys are written together. */
export const kickSessionClosed = createAction<{ session: KickSession; hasTimedOut: boolean }>(
  'track/kickSessionClosed',
);

/** Moves a session from the history back to running. */
export const kickSessionReopened = createAction<KickSession>('track/kickSessionReopened');

export function isPregnancyEndAction(action: UnknownAction): boolean {
  return pregnancyUpdated.match(action) && action.payload.pregnancyStatus === 'ended';
}
