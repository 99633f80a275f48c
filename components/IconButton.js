import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../constants/layout.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** `label` is the accessibility label. */
export function IconButton({ icon, label, color = 'primary', style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
