import { View } from 'react-native';

import { Button, type Action } from '../components/Button';
import { IconTile, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';
import type { Tone } from '../theme/theme';

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
}: EmptyStateProps) {
  return (
    <View className="items-center gap-4 px-8 py-16">
      <IconTile icon={icon} tone={tone} size="lg" />
      <View className="gap-1">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button size="sm" variant="secondary" {...action} />}
    </View>
  );
}
