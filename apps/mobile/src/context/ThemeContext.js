import { createContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from '../../styles';

const LIGHT_THEME = { isDark: false, colors: lightColors };
const DARK_THEME = { isDark: true, colors: darkColors };

export const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
