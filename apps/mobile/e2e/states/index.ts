import { exerciseStates } from './exercise';
import { guideStates } from './guides';
import { onboardingStates } from './onboarding';
import { photoStates } from './photos';
import type { ScreenStates } from './screenState';
import { settingsStates } from './settings';
import { todayStates } from './today';
import { trackStates } from './track';
import { widgetStates } from './widget';

export const screenStates: ScreenStates = {
  ...onboardingStates,
  ...todayStates,
  ...settingsStates,
  ...widgetStates,
  ...guideStates,
  ...exerciseStates,
  ...trackStates,
  ...photoStates,
};
