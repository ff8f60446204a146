import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** The widget opens `tenmoons://home`. Before onboarding no route matches, and Welcome stays. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['tenmoons://'],
  config: { screens: { Tabs: { screens: { Today: { screens: { Home: 'home' } } } } } },
};
