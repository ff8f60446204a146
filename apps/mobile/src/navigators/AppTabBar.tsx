import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { WeekPager } from '../components/today/WeekPager';
import { AppText } from '../components/ui/AppText';
import { Icon, type IconName } from '../components/ui/Icon';
import { PressableScale } from '../components/ui/PressableScale';
import { SetBottomBarHeightContext } from '../components/ui/Snackbar';
import { TAB_BAR_OVERLAP } from '../hooks/useBottomPadding';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '../theme';
import type { TabParamList, TodayStackParamList } from './routes';

type TabRoute = BottomTabBarProps['state']['routes'][number];

const TAB_ICONS: Record<keyof TabParamList, { default: IconName; selected: IconName }> = {
  Today: { default: 'moon-waxing-crescent', selected: 'moon-waxing-crescent' },
  Guides: { default: 'book-open-page-variant-outline', selected: 'book-open-page-variant' },
  Exercise: { default: 'yoga', selected: 'yoga' },
  Track: { default: 'heart-pulse', selected: 'heart-pulse' },
  Photos: { default: 'image-multiple-outline', selected: 'image-multiple' },
};

/** iOS has no trait for the `tab` role, so VoiceOver would read the tabs as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
/** Android's inset can be a bar of buttons. Elsewhere it only holds the thin home indicator. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;
/** Five labels share the width of the smallest phone. */
const TAB_FONT_SCALE_LIMIT = 1.15;

export function AppTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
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

  const selectTab = (route: TabRoute): void => {
    // A stack inside the selected tab answers this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== selectedRoute) {
      navigation.navigate(route.name);
    }
  };

  return (
    <View
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, spacing.xs) }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {selectedRoute?.name === 'Today' && <WeekPager openWeek={getOpenWeek(selectedRoute)} />}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route) => {
          const name = route.name as keyof TabParamList;
          const isSelected = route === selectedRoute;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <PressableScale
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => selectTab(route)}
            >
              <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
                <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'default']} color={color} />
              </View>
              <AppText
                variant="tabLabel"
                color={color}
                maxFontSizeMultiplier={TAB_FONT_SCALE_LIMIT}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </PressableScale>
          );
        })}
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
  tab: { flex: 1, minHeight: MIN_TOUCH_TARGET + spacing.xs, alignItems: 'center', gap: 2 },
  iconPill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  selectedIconPill: { backgroundColor: colors.accentSoft },
}));
