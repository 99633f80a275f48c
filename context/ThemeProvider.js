import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors.js';
import { selectSettings } from '../store/settings/settingsSlice.js';

const DARK_THEME = { scheme: 'dark', colors: DARK_COLORS };
const LIGHT_THEME = { scheme: 'light', colors: LIGHT_COLORS };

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
