import { useState } from 'react';
import {
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

const SCROLL_THRESHOLD = 8;

/** Returns a line for the top edge of a scroll view, shown once content passes under that edge. */
export function useScrollDivider() {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    divider: isScrolled && (
      <View className="absolute inset-x-0 top-0 h-px bg-border" />
    ),
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(event.nativeEvent.contentOffset.y > SCROLL_THRESHOLD),
  };
}
