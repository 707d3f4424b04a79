import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../components/Text';

interface RadioCardProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
  trailing?: ReactNode;
}

export function RadioCard({
  title,
  description,
  isSelected,
  onPress,
  isDisabled = false,
  trailing,
}: RadioCardProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled || !onPress}
      onPress={() => onPress?.()}
      className={clsx(
        'min-h-16 flex-row items-center gap-3 rounded-2xl border p-4 active:opacity-70',
        isSelected ? 'border-primary bg-primary/5' : 'border-border bg-card',
      )}
    >
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-full border-2',
          isSelected
            ? 'border-primary'
            : isDisabled
              ? 'border-border'
              : 'border-input',
        )}
      >
        {isSelected && <View className="h-3 w-3 rounded-full bg-primary" />}
      </View>
      <View className="flex-1 gap-0.5">
        <Text
          variant="heading"
          color={isDisabled && !isSelected ? 'muted' : 'default'}
        >
          {title}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {trailing ? <View>{trailing}</View> : null}
    </Pressable>
  );
}
