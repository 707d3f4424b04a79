import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';

import { TONE_BACKGROUND_CLASSES, type Tone } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS: Partial<Record<Tone, IconComponent>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

interface CalloutProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
}

export function Callout({
  message,
  title,
  tone = 'info',
  icon,
  action,
}: CalloutProps) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={clsx(
        'flex-row gap-3 rounded-xl px-4 py-3',
        TONE_BACKGROUND_CLASSES[tone],
      )}
    >
      <View className="pt-px">
        <Icon
          icon={icon ?? DEFAULT_ICONS[tone] ?? Info}
          size={18}
          color={tone}
        />
      </View>
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" weight="semibold" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={tone}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-mb-3 -mt-1 min-h-11 min-w-11 justify-center self-start active:opacity-50"
          >
            <Text
              variant="label"
              weight="bold"
              color={tone}
              className="underline"
            >
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
