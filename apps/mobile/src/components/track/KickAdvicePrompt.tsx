import type { ReactElement } from 'react';

import { useKickDeadline } from '../../hooks/useKickDeadline';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectGestation } from '../../store/pregnanciesSlice';
import { kickAdviceAcknowledged, selectKickAdvice } from '../../store/track/kickAdviceSlice';
import { KickAdviceSheet } from './kicks/KickAdviceSheet';

/** Mounted over every screen: enforces the 2-hour limit and shows its advice until acknowledged. */
export function KickAdvicePrompt(): ReactElement | null {
  const dispatch = useAppDispatch();
  const advice = useAppSelector(selectKickAdvice);
  const isPregnant = useAppSelector((state) => selectGestation(state) !== null);
  useKickDeadline();
  return advice && isPregnant ? (
    <KickAdviceSheet
      kickCount={advice.kickCount}
      onAcknowledge={() => dispatch(kickAdviceAcknowledged())}
    />
  ) : null;
}
