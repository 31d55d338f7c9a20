export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 12, button: 14, card: 16, hero: 20, sheet: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const TITLE_BAR_HEIGHT = 60;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textStyles = {
  metric: { fontSize: 32, lineHeight: 38, fontFamily: fontFamilies.extrabold, letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.extrabold, letterSpacing: -0.5 },
  figure: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.bold, letterSpacing: -0.4 },
  section: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.bold, letterSpacing: -0.3 },
  rowTitle: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.semibold },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.semibold },
  secondary: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const;

export type TextVariant = keyof typeof textStyles;
