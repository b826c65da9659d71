import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns `[height, onLayout]`. A hidden screen reports no height, and keeps its last one. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  const handleLayout = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setHeight(Math.round(layout.height));
  return [height, handleLayout];
}

/** Returns the height that clears the home bar: 0 above a tab bar, which already clears it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? 0 : bottom;
}
