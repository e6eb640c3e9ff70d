export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';
export type Gradient = readonly [string, string, ...string[]];

const lightPalette = {
  background: '#F3EDDF',
  glow: '#E9B9491A',
  card: '#FFFDF8',
  surface: '#E4DCCA',
  border: '#2825201F',
  text: '#1C1B1A',
  mutedText: '#5C5A55',
  accent: '#2B4278',
  onAccent: '#FFFFFF',
  success: '#1B6B45',
  error: '#A83232',
  goldText: '#7D5A14',
  // A tint of the dark text color itself would take that text below 4.5:1, so these use brighter hues.
  accentTint: '#2B42781F',
  successTint: '#3FBF7F29',
  errorTint: '#FF6B6B24',
  goldTint: '#E9B9493D',
  neutralTint: '#5C5A551A',
};
type Palette = typeof lightPalette;

const darkPalette: Palette = {
  background: '#17181B',
  glow: '#6EA8FF12',
  card: '#232428',
  surface: '#363940',
  border: '#FFFFFF1F',
  text: '#F5F5F5',
  mutedText: '#B0B4BC',
  accent: '#6EA8FF',
  onAccent: '#0E1A2F',
  success: '#5FD39A',
  error: '#FF8A8A',
  goldText: '#E9B949',
  accentTint: '#6EA8FF1C',
  successTint: '#5FD39A1F',
  errorTint: '#FF8A8A1F',
  goldTint: '#E9B9491F',
  neutralTint: '#B0B4BC1F',
};

function createColors(palette: Palette) {
  return {
    ...palette,
    goldFill: '#E9B949',
    backdrop: '#0000008C',
    // Video and cover art look the same in both schemes, and so does what is drawn over them.
    media: '#000000',
    mediaScrim: '#000000B8',
    mediaGlow: '#FFFFFF24',
    onMedia: '#FFFFFF',
    onMediaSecondary: '#FFE9A8',
  };
}

export type ColorName = keyof ReturnType<typeof createColors>;

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  gradients: { background: Gradient; card: Gradient };
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string };
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: createColors(lightPalette),
    gradients: { background: ['#F8F4EA', '#F3EDDF', '#ECE4D2'], card: ['#FFFDF8', '#F9F5EA'] },
    shadows: { card: '0 2px 6px #28252012', raised: '0 6px 14px #28252033' },
  },
  dark: {
    scheme: 'dark',
    colors: createColors(darkPalette),
    gradients: { background: ['#202225', '#17181B', '#111214'], card: ['#2C2F35', '#23262C'] },
    shadows: { card: '0 2px 6px #00000033', raised: '0 6px 14px #00000073' },
  },
};

/** The meaning of a badge, a progress indicator or a notice. */
export type Tone = 'accent' | 'success' | 'error' | 'gold' | 'neutral';

export const toneColors: Record<Tone, { text: ColorName; tint: ColorName; fill: ColorName }> = {
  accent: { text: 'accent', tint: 'accentTint', fill: 'accent' },
  success: { text: 'success', tint: 'successTint', fill: 'success' },
  error: { text: 'error', tint: 'errorTint', fill: 'error' },
  gold: { text: 'goldText', tint: 'goldTint', fill: 'goldFill' },
  neutral: { text: 'mutedText', tint: 'neutralTint', fill: 'mutedText' },
};
