import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { useAppSelector } from '../hooks/useStore';
import { RoutinePlayerScreen } from '../screens/exercise/RoutinePlayerScreen';
import { ArticleScreen } from '../screens/guides/ArticleScreen';
import { UrgentHelpScreen } from '../screens/help/UrgentHelpScreen';
import { DatesScreen } from '../screens/onboarding/DatesScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { RestoreScreen } from '../screens/photos/RestoreScreen';
import { PregnancyHistoryScreen } from '../screens/settings/PregnancyHistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ContractionsScreen } from '../screens/track/ContractionsScreen';
import { KickCounterScreen } from '../screens/track/KickCounterScreen';
import { WeightScreen } from '../screens/track/WeightScreen';
import { selectCurrentPregnancy } from '../store/pregnanciesSlice';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const pregnancyId = useAppSelector((state) => selectCurrentPregnancy(state)?.id);
  const [hasHadPregnancy, setHasHadPregnancy] = useState(false);
  if (pregnancyId !== undefined && !hasHadPregnancy) {
    setHasHadPregnancy(true);
  }

  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {/* A changed key removes every open screen, so a new pregnancy or a deletion starts afresh. */}
      <Stack.Group navigationKey={pregnancyId ?? 'onboarding'}>
        {pregnancyId === undefined ? (
          <Stack.Screen
            name="Welcome"
            component={WelcomeScreen}
            initialParams={{ isAfterDeletion: hasHadPregnancy }}
          />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Article" component={ArticleScreen} />
            <Stack.Screen name="UrgentHelp" component={UrgentHelpScreen} />
            <Stack.Screen name="RoutinePlayer" component={RoutinePlayerScreen} />
            <Stack.Screen name="KickCounter" component={KickCounterScreen} />
            <Stack.Screen name="Weight" component={WeightScreen} />
            <Stack.Screen name="Contractions" component={ContractionsScreen} />
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="PregnancyHistory" component={PregnancyHistoryScreen} />
          </>
        )}
        <Stack.Screen name="Dates" component={DatesScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
