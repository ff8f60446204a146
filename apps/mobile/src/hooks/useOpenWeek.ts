import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

import type { WeekSection } from '../navigators/routes';
import { useServices } from './useServices';

/**
 * Returns a function that opens Week Detail above Home, or changes its week if it is open. The Today
 * tab must be focused.
 */
export function useOpenWeek(): (week: number, section?: WeekSection) => void {
  // The container hands an action straight to the focused stack, also from the tab bar outside it.
  // Nested params would render every navigator on the way once more.
  const container = useContext(NavigationContainerRefContext);
  const { haptics } = useServices();
  return useCallback(
    (week, section) => {
      haptics.play('selection');
      container?.dispatch(CommonActions.navigate('WeekDetail', { week, section }));
    },
    [container, haptics],
  );
}
