import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };

/** A `Pressable` with a role and visible press feedback. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...props} />
  );
}
