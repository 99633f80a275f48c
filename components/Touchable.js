import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({ style, disabled, isDimmed = disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.dimmed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  dimmed: { opacity: 0.45 },
});
