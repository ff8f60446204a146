import type { TextStyle } from 'react-native';

/** Each weight is its own family, named by its PostScript name, so no style sets `fontWeight`. */
export const fonts = {
  medium: 'YsabeauInfant-Medium',
  semiBold: 'YsabeauInfant-SemiBold',
  bold: 'YsabeauInfant-Bold',
};

export const typography = {
  counter: { fontFamily: fonts.bold, fontSize: 96, lineHeight: 100 },
  displayLarge: { fontFamily: fonts.bold, fontSize: 64, lineHeight: 68 },
  countdown: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 52 },
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 44 },
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 23, lineHeight: 27 },
  subheading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 23 },
  bodyLarge: { fontFamily: fonts.medium, fontSize: 19, lineHeight: 28 },
  body: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 21 },
  caption: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 19 },
  tabLabel: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 13,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The scale limit of large text, and of text in controls whose size is fixed. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
/** The scale limit of text between a picture and a chevron, where long words must still fit. */
export const ROW_FONT_SCALE_LIMIT = 1.4;
export const DEFAULT_FONT_SCALE_LIMIT = 2;
