import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTranslation } from '../../../shared/i18n';

const PULSE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];
const MIN_OPACITY = 0.3;

function Dot({ delayMs }: { delayMs: number }) {
  const opacity = useSharedValue(MIN_OPACITY);
  useEffect(() => {
    const pulse = withTiming(1, { duration: PULSE_DURATION_MS });
    opacity.set(withDelay(delayMs, withRepeat(pulse, -1, true)));
  }, [delayMs, opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={style}>
      <View className="h-2 w-2 rounded-full bg-primary" />
    </Animated.View>
  );
}

export function TypingIndicator() {
  const { t } = useTranslation('assistant');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('searching')}
      className="h-6 flex-row items-center gap-1.5"
    >
      {DOT_DELAYS_MS.map(delayMs => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}
