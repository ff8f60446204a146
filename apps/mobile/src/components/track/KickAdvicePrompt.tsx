import { type ReactElement, useEffect } from 'react';

import { useKickDeadline } from '../../hooks/useKickDeadline';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectGestation } from '../../store/pregnanciesSlice';
import { kickAdviceAcknowledged, selectKickAdvice } from '../../store/track/kickAdviceSlice';
import { finishKickSession } from '../../store/track/kickThunks';
import { KickAdviceSheet } from './kicks/KickAdviceSheet';

/**
 * Mounted over every screen. It closes the running session after 2 hours or when the pregnancy
 * ends, and shows the 2-hour advice until it is acknowledged.
 */
export function KickAdvicePrompt(): ReactElement | null {
  const dispatch = useAppDispatch();
  const advice = useAppSelector(selectKickAdvice);
  const isPregnant = useAppSelector((state) => selectGestation(state) !== null);
  useKickDeadline();

  useEffect(() => {
    if (!isPregnant) {
      dispatch(finishKickSession());
    }
  }, [dispatch, isPregnant]);

  return advice && isPregnant ? (
    <KickAdviceSheet
      kickCount={advice.kickCount}
      onAcknowledge={() => dispatch(kickAdviceAcknowledged())}
    />
  ) : null;
}
