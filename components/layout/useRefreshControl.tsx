import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { usePalette } from '@/contexts/ThemeContext';

/** Pull-to-refresh, whose spinner shows only for a refresh that the user started. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined
) {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.card}
    />
  );
}
