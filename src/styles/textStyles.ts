import { StyleSheet } from 'react-native';

/** PostScript names of the files in assets/fonts/. */
export const FONTS = {
  headingHeavy: 'Manrope-ExtraBold',
  heading: 'Manrope-Bold',
  regular: 'Inter-Regular',
  emphasis: 'Inter-SemiBold',
  monospace: 'JetBrainsMono-Medium',
} as const;

export const textStyles = StyleSheet.create({
  screenTitle: { fontFamily: FONTS.headingHeavy, fontSize: 28, lineHeight: 34 },
  largeTitle: { fontFamily: FONTS.headingHeavy, fontSize: 24, lineHeight: 30 },
  sheetTitle: { fontFamily: FONTS.heading, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: FONTS.heading, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  emphasis: { fontFamily: FONTS.emphasis, fontSize: 15, lineHeight: 21 },
  // iOS misaligns the text of a single-line input that has a lineHeight.
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.emphasis, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.emphasis, fontSize: 12, lineHeight: 16 },
  identifier: { fontFamily: FONTS.monospace, fontSize: 15, lineHeight: 21 },
  largeIdentifier: { fontFamily: FONTS.monospace, fontSize: 21, lineHeight: 28 },
});

export type TextVariant = keyof typeof textStyles;
