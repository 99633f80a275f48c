import { Pressable, StyleSheet } from 'react-native';
import { useTapGuard } from '../hooks/useTapGuard.js';

/**
 * The app's only Pressable: it has the button role, the pressed and disabled appearance and the tap
 * guard. A change of `tapGuardKey` marks it as another control in the same position.
 */
export function Touchable({
  style,
  disabled,
  isDimmed = disabled,
  hasPressFeedback = true,
  hasTapGuard = true,
  tapGuardKey,
  ...pressableProps
}) {
  const isGuarded = useTapGuard(tapGuardKey) && hasTapGuard;

  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && hasPressFeedback && styles.pressed,
        isDimmed && styles.dimmed,
        isGuarded && styles.guarded,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  dimmed: { opacity: 0.45 },
  // The touch still reaches an enclosing scroll view.
  guarded: { pointerEvents: 'none' },
});
