import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { colorsByScheme, type Colors, type ColorScheme } from '../theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return colorsByScheme[useContext(ColorSchemeContext)];
}

/** Builds a style sheet for each scheme once, and returns the hook that selects the current one. */
export function createThemedStyles<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  buildStyles: (colors: Colors) => TStyles,
): () => TStyles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
