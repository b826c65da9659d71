import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useForegroundColor } from '../styles/theme';

/** A decorative Material icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textSecondary', style }) {
  const foregroundColor = useForegroundColor(color);
  return (
    <MaterialIcons name={name} size={size} color={foregroundColor} style={style} aria-hidden />
  );
}
