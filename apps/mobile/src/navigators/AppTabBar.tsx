import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useContext, useState } from 'react';
import { Platform, View } from 'react-native';

import { WeekPager } from '../components/today/WeekPager';
import { SetBottomBarHeightContext } from '../components/ui/Snackbar';
import { TAB_BAR_OVERLAP } from '../hooks/useBottomPadding';
import { createThemedStyles, radii, spacing } from '../theme';
import type { TabName, TodayStackParamList } from './routes';
import { TabButton } from './TabButton';

type TabRoute = BottomTabBarProps['state']['routes'][number];

/** Android's inset can be a bar of buttons. Elsewhere it only holds the thin home indicator. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;

export function AppTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedRoute = state.routes[state.index];
  const setBottomBarHeight = useContext(SetBottomBarHeightContext);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setBottomBarHeight(height);
      return () => setBottomBarHeight(0);
    }, [height, setBottomBarHeight]),
  );

  const selectTab = useCallback(
    (name: TabName) => {
      const { routes, index } = navigation.getState();
      if (routes[index]?.name === name) {
        // A stack inside the selected tab answers this event by returning to its first screen.
        navigation.emit({ type: 'tabPress', target: routes[index].key, canPreventDefault: true });
      } else {
        navigation.navigate(name);
      }
    },
    [navigation],
  );

  return (
    <View
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, spacing.xs) }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {selectedRoute?.name === 'Today' && <WeekPager openWeek={getOpenWeek(selectedRoute)} />}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={route === selectedRoute}
            onPress={selectTab}
          />
        ))}
      </View>
    </View>
  );
}

/** Returns the week that Week Detail shows, or null while Home is on top. */
function getOpenWeek(todayRoute: TabRoute): number | null {
  const topRoute = todayRoute.state?.routes.at(-1);
  return topRoute?.name === 'WeekDetail'
    ? (topRoute.params as TodayStackParamList['WeekDetail']).week
    : null;
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  bar: {
    gap: spacing.xs,
    marginTop: -TAB_BAR_OVERLAP,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
    ...elevation.tabBar,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.sm },
}));
