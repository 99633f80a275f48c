import { Text } from 'react-native-svg';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../../constants/typography.js';
import { useTheme } from '../../../context/ThemeProvider.js';

/** SVG text centred on `x`. `color` is a theme color name. */
export function TimelineLabel({ color = 'textSecondary', weight = 'regular', ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      fill={colors[color]}
      fontFamily={FONT_FAMILIES[weight]}
      fontSize={TEXT_VARIANTS.small.fontSize}
      textAnchor="middle"
      {...textProps}
    />
  );
}
