import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../styles/theme';
import { useIsOnline } from './connectivity';

/** Returns a `refreshControl` that spins until `onRefresh` settles, or none without `onRefresh`. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refreshData() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // An offline query stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      colors={[colors.primary]}
      tintColor={colors.accent}
      onRefresh={refreshData}
    />
  );
}
