import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useContentEndPadding } from './Screen';
import { useRefreshControl } from './useRefreshControl';

interface ScreenScrollProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function ScreenScroll({ children, onRefresh }: ScreenScrollProps) {
  const paddingBottom = useContentEndPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl} contentContainerClassName="grow">
      <View className="grow gap-6 px-4 pt-2" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
