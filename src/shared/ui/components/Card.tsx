import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { TONE_BACKGROUND_CLASSES, type Tone } from '../theme/theme';

const SURFACE_CLASSES = { ...TONE_BACKGROUND_CLASSES, primary: 'bg-primary' };

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  tone?: Tone | 'primary';
  className?: string;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  tone,
  className,
}: CardProps) {
  const cardClassName = clsx(
    'rounded-2xl border p-4',
    tone
      ? ['border-transparent', SURFACE_CLASSES[tone]]
      : 'border-border bg-card',
    className,
  );
  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} className={cardClassName}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(cardClassName, 'active:opacity-70')}
    >
      {children}
    </Pressable>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
