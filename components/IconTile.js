import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/colors.js';
import { TextScaleContext } from '../context/TextScaleContext.js';
import { useTheme } from '../context/ThemeProvider.js';
import { Icon } from './Icon.js';

export function IconTile({ icon, tone = 'primary', size = 44 }) {
  const { colors } = useTheme();
  const { color, surface } = TONES[tone];
  const scaledSize = Math.round(size * useContext(TextScaleContext));
  const tileStyle = {
    width: scaledSize,
    height: scaledSize,
    borderRadius: scaledSize / 4,
    backgroundColor: colors[surface],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(scaledSize * 0.52)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
