import { clsx } from 'clsx';
import { View } from 'react-native';

import { TONE_BACKGROUND_CLASSES, type Tone } from '../theme/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1',
        TONE_BACKGROUND_CLASSES[tone],
      )}
    >
      {icon && <Icon icon={icon} size={12} color={tone} />}
      <Text
        variant="caption"
        weight="semibold"
        color={tone}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT
    ? `${MAX_DISPLAYED_COUNT}+`
    : String(count);
}

export function CountBadge({ count }: { count: number }) {
  if (count === 0) {
    return null;
  }
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-destructive px-1.5">
      <Text
        variant="caption"
        weight="bold"
        color="onDestructive"
        maxFontSizeMultiplier={1.3}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
