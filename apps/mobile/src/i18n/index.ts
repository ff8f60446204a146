import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import common from './en/common.json';
import exercise from './en/exercise.json';
import guides from './en/guides.json';
import help from './en/help.json';
import onboarding from './en/onboarding.json';
import photos from './en/photos.json';
import settings from './en/settings.json';
import today from './en/today.json';
import track from './en/track.json';
import widget from './en/widget.json';

export const englishStrings = {
  common,
  exercise,
  guides,
  help,
  onboarding,
  photos,
  settings,
  today,
  track,
  widget,
};

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: englishStrings } },
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
