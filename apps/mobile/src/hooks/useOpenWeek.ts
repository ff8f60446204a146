import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { WeekSection } from '../navigators/routes';
import { useServices } from './useServices';

/** Returns a function that opens Week Detail above Home, or changes its week if it is open. */
export function useOpenWeek(): (week: number, section?: WeekSection) => void {
  const navigation = useNavigation();
  const { haptics } = useServices();
  return useCallback(
    (week, section) => {
      haptics.play('selection');
      navigation.navigate('Tabs', {
        screen: 'Today',
        params: { screen: 'WeekDetail', params: { week, section }, initial: false },
      });
    },
    [haptics, navigation],
  );
}
