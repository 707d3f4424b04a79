import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Action } from './Button';
import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  action?: Action;
}

export function SectionLabel({ title, action }: SectionLabelProps) {
  return (
    <View className="flex-row items-center justify-between gap-3 px-1">
      <Text role="heading" variant="overline" className="shrink">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={`${title}: ${action.label}`}
          onPress={() => action.onPress()}
          className="-my-3 min-h-11 min-w-11 items-end justify-center active:opacity-50"
        >
          <Text variant="label" color="primary" weight="semibold">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

export function Section({
  title,
  action,
  children,
}: SectionLabelProps & { children: ReactNode }) {
  return (
    <View className="gap-3">
      <SectionLabel title={title} action={action} />
      {children}
    </View>
  );
}
