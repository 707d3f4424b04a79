import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../theme/theme';

/** The spinner follows the user's pull only, never a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.mutedForeground}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
