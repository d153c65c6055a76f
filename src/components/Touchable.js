import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../contexts/theme/metrics';

/** The base of all that can be tapped: large enough for a glove, and visibly pressed. */
export function Touchable({ style, role = 'button', disabled, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.35 },
});
