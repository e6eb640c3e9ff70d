import { Platform } from 'react-native';

/** The PostScript name and the file name of each font in assets/fonts, so iOS and Android agree. */
export const fontNames = {
  regular: 'NotoSansTC-Regular',
  bold: 'NotoSansTC-Bold',
  display: 'Fraunces-Bold',
  phonetic: 'NotoSans-Regular',
} as const;

export type FontRole = keyof typeof fontNames;

/** Phones fall back to a system font for a missing glyph; a browser needs the fallbacks listed. */
export const fontFamilies: Record<FontRole, string> = Platform.select({
  web: {
    regular: `${fontNames.regular}, ${fontNames.phonetic}, sans-serif`,
    bold: `${fontNames.bold}, ${fontNames.phonetic}, sans-serif`,
    display: `${fontNames.display}, ${fontNames.bold}, serif`,
    phonetic: `${fontNames.phonetic}, ${fontNames.regular}, sans-serif`,
  },
  default: fontNames,
});

export const textVariants = {
  numeral: { size: 40, lineHeightRatio: 1.2, font: 'display' },
  title: { size: 25, lineHeightRatio: 1.3, font: 'bold' },
  heading: { size: 21, lineHeightRatio: 1.3, font: 'bold' },
  subheading: { size: 18, lineHeightRatio: 1.4, font: 'bold' },
  reading: { size: 17, lineHeightRatio: 1.7, font: 'regular' },
  label: { size: 16, lineHeightRatio: 1.4, font: 'bold' },
  body: { size: 16, lineHeightRatio: 1.5, font: 'regular' },
  secondary: { size: 14, lineHeightRatio: 1.5, font: 'regular' },
  caption: { size: 12, lineHeightRatio: 1.5, font: 'regular' },
} as const satisfies Record<string, { size: number; lineHeightRatio: number; font: FontRole }>;

export type TextVariant = keyof typeof textVariants;

/** Applied on top of the system's font scale. */
export const textScales = { small: 0.92, medium: 1, large: 1.15 } as const;

export type TextSize = keyof typeof textScales;
