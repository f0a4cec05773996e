import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors } from '../../styles';
import { ThemeContext } from '../context/ThemeContext';

/** @returns {{isDark: boolean, colors: typeof lightColors}} */
export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * @param {(colors: typeof lightColors) => object} createStyles Called once for each theme.
 * @returns {() => object} A hook that returns the current theme's style sheet.
 */
export function createStylesHook(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
