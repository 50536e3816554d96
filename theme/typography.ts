import { Platform, type TextStyle } from 'react-native';

// Android cannot select a weight within a font that is loaded at run time, so
// each weight is its own family and no style sets `fontWeight`.
export const fontAssets = {
  'Inter-Regular': require('@/assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('@/assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('@/assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('@/assets/fonts/Inter-Bold.ttf'),
  'Inter-ExtraBold': require('@/assets/fonts/Inter-ExtraBold.ttf'),
};

export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} satisfies Record<string, keyof typeof fontAssets>;

const { regular, medium, semiBold, bold, extraBold } = fontFamilies;

export const textVariants = {
  counter: {
    fontFamily: extraBold,
    fontSize: 48,
    lineHeight: 54,
    letterSpacing: -1.5,
  },
  pageTitle: {
    fontFamily: extraBold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.6,
  },
  metric: {
    fontFamily: extraBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  panelTitle: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: regular, fontSize: 15 },
  bodyStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: semiBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: bold, fontSize: 11, lineHeight: 15 },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 13,
    lineHeight: 19,
  },
  caption: { fontFamily: medium, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
