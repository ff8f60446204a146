import type { ReactElement } from 'react';

import type { Timestamp } from '../../domain/calendarDate';
import { SECOND_MS } from '../../domain/timeSpan';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { ColorName, TextVariant } from '../../theme';
import { TimerText } from '../ui/TimerText';

interface ElapsedTimeProps {
  startedAt: Timestamp;
  variant: TextVariant;
  color: ColorName;
}

/** Under a second, so that timer drift never skips a digit. */
const REFRESH_INTERVAL_MS = 500;

export function ElapsedTime({ startedAt, variant, color }: ElapsedTimeProps): ReactElement {
  const elapsedMs = useCurrentTime(REFRESH_INTERVAL_MS) - Date.parse(startedAt);
  return <TimerText totalSeconds={elapsedMs / SECOND_MS} variant={variant} color={color} />;
}
