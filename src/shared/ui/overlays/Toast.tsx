import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

export interface ToastContent {
  message: string;
  isError: boolean;
}

/** Appears at the top of the screen, where the keyboard cannot cover it, and lets touches through. */
export function Toast({
  content,
  onExpire,
}: {
  content: ToastContent;
  onExpire: () => void;
}) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(
      onExpire,
      content.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content, onExpire]);

  return (
    <View
      className="pointer-events-none absolute inset-x-4 top-2 items-center"
      style={{ marginTop: insets.top }}
    >
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2.5 rounded-2xl border border-border bg-card px-4 py-3 shadow-lg"
      >
        <Icon
          icon={content.isError ? CircleAlert : CircleCheck}
          color={content.isError ? 'destructive' : 'success'}
        />
        <Text variant="label" className="shrink">
          {content.message}
        </Text>
      </View>
    </View>
  );
}
