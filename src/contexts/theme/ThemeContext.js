import { createContext, useContext, useMemo } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { PALETTES, selectPaletteName } from './palettes';

const ThemeContext = createContext(PALETTES.dark);

export const useColors = () => useContext(ThemeContext);

/** Returns a hook for styles that depend on the palette; each palette's sheet is made once. */
export function themedStyles(stylesFor) {
  const sheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(stylesFor(colors)));
    return sheets.get(colors);
  };
}

// Nothing floats in this look, so all of Paper's elevations have the one colour.
const ELEVATIONS = [0, 1, 2, 3, 4, 5];

function paperTheme(colors) {
  return {
    roundness: 0.5,
    colors: {
      primary: colors.accent,
      background: colors.paper,
      surface: colors.panel,
      onSurface: colors.ink,
      outline: colors.rule,
      surfaceVariant: colors.panel,
      elevation: Object.fromEntries(ELEVATIONS.map(level => [`level${level}`, colors.panel])),
      backdrop: '#000000B3',
    },
  };
}

export function ThemeProvider({ children }) {
  const name = useSelector(selectPaletteName);
  const colors = PALETTES[name];
  const isLight = name === 'light';
  const theme = useMemo(() => paperTheme(colors), [colors]);
  return (
    <ThemeContext.Provider value={colors}>
      <StatusBar hidden={name === 'red'} barStyle={isLight ? 'dark-content' : 'light-content'} />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </ThemeContext.Provider>
  );
}
