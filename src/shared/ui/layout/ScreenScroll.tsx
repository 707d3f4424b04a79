import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useContentEndPadding } from './Screen';
import { useRefreshControl } from './useRefreshControl';
import { useScrollDivider } from './useScrollDivider';

// Leaves room for a pinned footer and the field's error between the input and the keyboard.
const FOCUSED_INPUT_CLEARANCE = 120;
const CONTENT_STYLE = { flexGrow: 1 };

interface ScreenScrollProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function ScreenScroll({ children, onRefresh }: ScreenScrollProps) {
  const { divider, onScroll } = useScrollDivider();
  const paddingBottom = useContentEndPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        onScroll={onScroll}
        bottomOffset={FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={CONTENT_STYLE}
      >
        <View className="grow gap-6 px-4 pt-2" style={{ paddingBottom }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {divider}
    </View>
  );
}
