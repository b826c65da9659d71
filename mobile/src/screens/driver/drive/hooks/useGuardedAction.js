import { useEffect, useState } from 'react';
import { useSubmitDriverAction } from '../../../../hooks/driver';

export const ACTION_GUARD_MS = 1000;

/** Each step's button replaces the last one, so a double tap would complete two steps. */
export function useGuardedAction() {
  const submitAction = useSubmitDriverAction();
  const [isBusy, setIsBusy] = useState(false);

  useEffect(() => {
    if (!isBusy) return undefined;
    const timer = setTimeout(() => setIsBusy(false), ACTION_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isBusy]);

  function submitGuardedAction(kind, rides) {
    setIsBusy(true);
    submitAction(kind, rides);
  }

  return { isBusy, onAction: submitGuardedAction };
}
