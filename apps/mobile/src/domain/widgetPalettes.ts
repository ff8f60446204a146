import type { WidgetColour } from './widgetSettings';

/** Colours are `#RRGGBB`, the one format that the native widgets parse. */
export interface WidgetPalette {
  gradientStart: string;
  gradientEnd: string;
  title: string;
  detail: string;
  progress: string;
  moonImage: 'moons/pale' | 'moons/violet';
}

export const WIDGET_PALETTES: Record<WidgetColour, WidgetPalette> = {
  violet: {
    gradientStart: '#4A17AE',
    gradientEnd: '#7B3BDD',
    title: '#FFFFFF',
    detail: '#F0E7FF',
    progress: '#FFDFA3',
    moonImage: 'moons/pale',
  },
  midnight: {
    gradientStart: '#130D2E',
    gradientEnd: '#2F2A6B',
    title: '#FFFFFF',
    detail: '#D5D0F5',
    progress: '#FFDFA3',
    moonImage: 'moons/pale',
  },
  lilac: {
    gradientStart: '#F3EBFF',
    gradientEnd: '#DAC6FB',
    title: '#2A1463',
    detail: '#4F3590',
    progress: '#2A1463',
    moonImage: 'moons/violet',
  },
  rose: {
    gradientStart: '#FFEDF2',
    gradientEnd: '#FFC8DA',
    title: '#591234',
    detail: '#842450',
    progress: '#591234',
    moonImage: 'moons/violet',
  },
  sage: {
    gradientStart: '#E8F7F1',
    gradientEnd: '#B9E4D6',
    title: '#0E3D37',
    detail: '#1C5A51',
    progress: '#0E3D37',
    moonImage: 'moons/violet',
  },
  honey: {
    gradientStart: '#FFF6DF',
    gradientEnd: '#FFDDA0',
    title: '#4A2D02',
    detail: '#6E4506',
    progress: '#4A2D02',
    moonImage: 'moons/violet',
  },
};
