import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DEFAULT_PREFERENCES } from '#core/schemas/preferences.js';
import { createTheme } from './palettes.js';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const radius = { control: 10, card: 12, large: 16, chip: 20, round: 999 };
export const fonts = {
  regular: 'JakartaRegular',
  semibold: 'JakartaSemiBold',
  bold: 'JakartaBold',
};

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;
export const COLUMN_WIDTH = 480;

const ThemeContext = createContext(createTheme(DEFAULT_PREFERENCES.theme, 'light'));

export function ThemeProvider({ name, appearance, children }) {
  const deviceMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? deviceMode : appearance;
  const theme = useMemo(() => createTheme(name, mode), [name, mode]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Turns `(theme) => styles` into a hook. The sheet is built once a theme, for every instance. */
export function makeStyles(stylesOf) {
  const sheets = new WeakMap();
  const sheetOf = (theme) => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(stylesOf(theme)));
    return sheets.get(theme);
  };
  return function useStyles() {
    return sheetOf(useTheme());
  };
}
