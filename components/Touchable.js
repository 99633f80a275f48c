import { Pressable, StyleSheet } from 'react-native';
import { useTapGuard } from '../hooks/useTapGuard.js';

/**
 * The app's only Pressable: it has the button role, the pressed and disabled appearance and the tap
 * guard. A change of `tapGuardKey` marks it as another control in the same position. The key of a
 * toggle defaults to its state, so that the second tap of a double tap does not undo the first.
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
  const toggleState = pressableProps['aria-checked'] ?? pressableProps['aria-expanded'];
  const isGuarded = useTapGuard(tapGuardKey ?? toggleState) && hasTapGuard;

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
