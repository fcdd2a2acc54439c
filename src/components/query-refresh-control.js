import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { useColors } from '@/theme/use-colors';

/** Spins only for a pull, so background refetches stay invisible. On Android the scroll view arrives as `children`. */
export function QueryRefreshControl({ refetch, ...refreshControlProps }) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      refreshing={isRefreshing ? isOnline : false}
      tintColor={colors.primary}
      onRefresh={handleRefresh}
      {...refreshControlProps}
    />
  );
}
