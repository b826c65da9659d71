import { useState } from 'react';

/** Returns `[height, onLayout]`. A hidden screen reports no height, and keeps its last one. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  const handleLayout = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setHeight(Math.round(layout.height));
  return [height, handleLayout];
}
