import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect } from 'react';
import { Appearance, StyleSheet, useColorScheme } from 'react-native';
import { memoize } from '../util/core/memoize';
import { PALETTES } from './tokens';

export const PaletteContext = createContext(PALETTES.light);

export function usePalette() {
  return useContext(PaletteContext);
}

/** Returns a hook for the style sheet that `getStyles(palette)` describes. */
export function createStyleHook(getStyles) {
  const getStyleSheet = memoize((palette) => StyleSheet.create(getStyles(palette)));
  return function useStyles() {
    return getStyleSheet(usePalette());
  };
}

function ThemeProvider({ theme, children }) {
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const palette = isDark ? PALETTES.dark : PALETTES.light;

  // Applies the theme to the keyboard and the system pickers. The method is native-only.
  useEffect(() => {
    Appearance.setColorScheme?.(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  // The root view is visible during rotation and screen transitions.
  useEffect(() => {
    setBackgroundColorAsync(palette.paper);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

export default ThemeProvider;
