import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../context/ThemeProvider.js';

/** A decorative Ionicon. `color` is a theme color name. */
export function Icon({ name, size = 20, color = 'textSecondary' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
