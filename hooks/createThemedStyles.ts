import { StyleSheet } from 'react-native';

import type { ColorScheme, Theme } from '@/constants/theme';

import { useTheme } from './useTheme';

/** Returns a hook that reads the styles of the current theme. Each theme's sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = new Map<ColorScheme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByScheme.get(theme.scheme) ?? StyleSheet.create(createStyles(theme));
    stylesByScheme.set(theme.scheme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
