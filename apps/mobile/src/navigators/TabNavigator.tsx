import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppSelector } from '../hooks/useStore';
import { ExerciseScreen } from '../screens/exercise/ExerciseScreen';
import { GuideShelfScreen } from '../screens/guides/GuideShelfScreen';
import { GuidesScreen } from '../screens/guides/GuidesScreen';
import { PhotoDiaryScreen } from '../screens/photos/PhotoDiaryScreen';
import { HomeScreen } from '../screens/today/HomeScreen';
import { WeekDetailScreen } from '../screens/today/WeekDetailScreen';
import { TrackScreen } from '../screens/track/TrackScreen';
import { selectIsAfterLoss } from '../store/pregnanciesSlice';
import { AppTabBar } from './AppTabBar';
import type { GuidesStackParamList, TabParamList, TodayStackParamList } from './routes';
import { useStackOptions } from './useStackOptions';

const Tabs = createBottomTabNavigator<TabParamList>();
const TodayStack = createNativeStackNavigator<TodayStackParamList>();
const GuidesStack = createNativeStackNavigator<GuidesStackParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <AppTabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayNavigator} />
      <Tabs.Screen name="Guides" component={GuidesNavigator} />
      <Tabs.Screen name="Exercise" component={ExerciseScreen} />
      <Tabs.Screen name="Track" component={TrackScreen} />
      <Tabs.Screen name="Photos" component={PhotoDiaryScreen} />
    </Tabs.Navigator>
  );
}

function TodayNavigator(): ReactElement {
  const isAfterLoss = useAppSelector(selectIsAfterLoss);
  return (
    <TodayStack.Navigator screenOptions={useStackOptions()}>
      <TodayStack.Screen name="Home" component={HomeScreen} />
      {/* The changed key closes an open week as soon as a loss is recorded. */}
      <TodayStack.Screen
        name="WeekDetail"
        component={WeekDetailScreen}
        navigationKey={String(isAfterLoss)}
      />
    </TodayStack.Navigator>
  );
}

function GuidesNavigator(): ReactElement {
  return (
    <GuidesStack.Navigator screenOptions={useStackOptions()}>
      <GuidesStack.Screen name="GuidesHome" component={GuidesScreen} />
      <GuidesStack.Screen name="GuideShelf" component={GuideShelfScreen} />
    </GuidesStack.Navigator>
  );
}
