import { useEffect, useEffectEvent, useState } from 'react';

const TYPING_DELAY_MS = 300;

/** Returns `[draft, setDraft]` for an input, and calls `onChange(draft)` once typing pauses. */
export function useDraftValue(value, onChange) {
  const [draft, setDraft] = useState(value);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    setDraft(value);
  }

  const commitDraft = useEffectEvent(() => {
    if (draft !== value) onChange(draft);
  });
  useEffect(() => {
    const timer = setTimeout(() => commitDraft(), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  return [draft, setDraft];
}
