import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { StorageNotice } from '../components/app/StorageNotice';
import { PhotoPrompts } from '../components/photos/PhotoPrompts';
import { KickAdvicePrompt } from '../components/track/KickAdvicePrompt';
import { SheetHost } from '../components/ui/SheetHost';
import { SnackbarHost } from '../components/ui/Snackbar';
import { useTheme } from '../theme';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

/** The screens, and the sheets and notices that can appear over any of them. */
export function AppNavigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <SnackbarHost>
        <SheetHost>
          <RootNavigator />
          <StorageNotice />
          <PhotoPrompts />
          <KickAdvicePrompt />
        </SheetHost>
      </SnackbarHost>
    </NavigationContainer>
  );
}
