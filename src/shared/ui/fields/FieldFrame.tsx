import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** Places the label above a control, and its error or hint below it. */
export function FieldFrame({
  label,
  error,
  hint,
  counter,
  children,
}: FieldProps & { counter?: ReactNode; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="label" weight="semibold" className="shrink">
          {label}
        </Text>
        {counter}
      </View>
      {children}
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="destructive"
        >
          {error}
        </Text>
      ) : null}
      {!error && hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

interface FieldButtonProps {
  label: string;
  text: string;
  icon: IconComponent;
  onPress: () => void;
  isPlaceholder?: boolean;
  hasError?: boolean;
  className?: string;
}

/** Looks like a text input and opens a picker. */
export function FieldButton({
  label,
  text,
  icon,
  onPress,
  isPlaceholder = false,
  hasError = false,
  className,
}: FieldButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={onPress}
      className={clsx(
        'min-h-12 flex-row items-center justify-between gap-2 rounded-xl border bg-card px-3.5 py-2 active:opacity-70',
        hasError ? 'border-destructive' : 'border-input',
        className,
      )}
    >
      <Text color={isPlaceholder ? 'muted' : 'default'} className="shrink">
        {text}
      </Text>
      <Icon icon={icon} size={18} color="muted" />
    </Pressable>
  );
}
