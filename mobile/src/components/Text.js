import { Text as NativeText } from 'react-native';
import { useForegroundColor, useTheme } from '../styles/theme';

/** `variant` is a typography token. `color` is a colour token or a tone. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { typography } = useTheme();
  const foregroundColor = useForegroundColor(color);
  return (
    <NativeText
      style={[typography[variant], { color: foregroundColor, textAlign: align }, style]}
      {...props}
    />
  );
}
