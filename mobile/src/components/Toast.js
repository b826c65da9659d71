import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../styles/theme';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;
// Clears a tab bar or a sticky footer.
const BOTTOM_OFFSET = 84;

const ToastContext = createContext(null);

// Paper's Snackbar is silent for VoiceOver, and would add a second icon font of 1.3 MB.
export function ToastProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState(null);

  useEffect(() => {
    if (message === null) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Surface
          elevation={2}
          pointerEvents="none"
          style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <Text variant="small" color="onPrimary">
            {message}
          </Text>
        </Surface>
      )}
    </ToastContext>
  );
}

/** Returns `showToast(message)`, for confirming an action. Errors belong in an `ErrorNotice`. */
export function useToast() {
  return useContext(ToastContext);
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
    borderRadius: radii.input,
    backgroundColor: colors.banner,
  },
}));
