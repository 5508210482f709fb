import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Poppins-Regular',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const typography = {
  amount: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 44 },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 29 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Body text doubles. Larger variants scale less, which keeps their order and their words unbroken. */
export const MAX_FONT_SCALE_BY_VARIANT: Record<TextVariant, number> = {
  amount: 1.3,
  display: 1.35,
  headline: 1.45,
  title: 1.55,
  heading: 1.7,
  subheading: 1.8,
  input: 1.8,
  label: 2,
  body: 2,
  captionStrong: 2,
  caption: 2,
};

/** The limit for headers, footers, dialogs and row actions, which must leave room for the content. */
export const FIXED_AREA_MAX_FONT_SCALE = 1.4;

/** The limit for text in fixed geometry, such as chart labels. */
export const FIXED_LAYOUT_MAX_FONT_SCALE = 1.2;
