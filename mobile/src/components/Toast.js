import { createContext, useContext, useState } from 'react';
import { Snackbar } from 'react-native-paper';

const TOAST_DURATION_MS = 3500;
// Clears a tab bar or a sticky footer.
const TOAST_POSITION = { bottom: 76, pointerEvents: 'none' };

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [message, setMessage] = useState(null);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={TOAST_DURATION_MS}
          wrapperStyle={TOAST_POSITION}
          onDismiss={() => setMessage(null)}
        >
          {message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

/** Returns `showToast(message)`, for confirming an action. Errors belong in an `ErrorNotice`. */
export function useToast() {
  return useContext(ToastContext);
}
