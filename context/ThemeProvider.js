import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors.js';
import { selectSettings } from '../store/settings/settingsSlice.js';

const DARK_THEME = { scheme: 'dark', colors: DARK_COLORS };
const LIGHT_THEME = { scheme: 'light', colors: LIGHT_COLORS };

const DIMMED_COLOR_NAMES = ['text', 'textSecondary', 'primary', 'success', 'caution', 'warning'];
const DIMMED_SURFACE_NAMES = [
  'surfaceRaised',
  'primarySurface',
  'cautionSurface',
  'warningSurface',
];

const createDimmedTheme = ({ scheme, colors }) => ({
  scheme,
  colors: {
    ...colors,
    ...Object.fromEntries(DIMMED_COLOR_NAMES.map((name) => [name, colors.textDimmed])),
    ...Object.fromEntries(DIMMED_SURFACE_NAMES.map((name) => [name, colors.surface])),
  },
});

const DIMMED_THEMES = {
  dark: createDimmedTheme(DARK_THEME),
  light: createDimmedTheme(LIGHT_THEME),
};

const ThemeContext = createContext(DARK_THEME);

export function ThemeProvider({ children }) {
  const themeSetting = useSelector((state) => selectSettings(state).theme);
  const systemScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  return (
    <ThemeContext value={scheme === 'light' ? LIGHT_THEME : DARK_THEME}>{children}</ThemeContext>
  );
}

export const useTheme = () => useContext(ThemeContext);

/** Shows `children` in one grey on the card's color. Unlike opacity, that keeps a contrast of 4.5. */
export function DimmedTheme({ isDimmed, children }) {
  const theme = useTheme();
  return (
    <ThemeContext value={isDimmed ? DIMMED_THEMES[theme.scheme] : theme}>{children}</ThemeContext>
  );
}
