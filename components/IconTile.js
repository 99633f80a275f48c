import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/colors.js';
import { useTheme } from '../context/ThemeProvider.js';
import { Icon } from './Icon.js';

export function IconTile({ icon, tone = 'primary', size = 44 }) {
  const { colors } = useTheme();
  const { color, surface } = TONES[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: colors[surface],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
