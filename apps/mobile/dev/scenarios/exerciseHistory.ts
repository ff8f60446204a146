import { subDays } from 'date-fns/subDays';

import { toTimestamp } from '../../src/domain/calendarDate';
import type { StoredState } from '../../src/store/persistence/collections';

const SESSIONS = [
  { routineId: 'happy-hips', daysAgo: 12, completedSteps: 11, finished: true },
  { routineId: 'steady-legs', daysAgo: 5, completedSteps: 2, finished: false },
  { routineId: 'ease-your-back', daysAgo: 2, completedSteps: 6, finished: true },
  { routineId: 'pelvic-floor-basics', daysAgo: 1, completedSteps: 5, finished: true },
];

export function createExerciseHistory(): Pick<StoredState, 'exerciseSessions' | 'exerciseSafety'> {
  return {
    exerciseSessions: SESSIONS.map(({ daysAgo, ...session }) => ({
      id: `demo-exercise-${daysAgo}`,
      startedAt: toTimestamp(subDays(Date.now(), daysAgo)),
      ...session,
    })),
    exerciseSafety: { isNoteConfirmed: true },
  };
}
