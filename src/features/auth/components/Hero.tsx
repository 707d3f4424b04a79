import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/ui';

interface HeroProps {
  emblem: ReactNode;
  title: string;
  message: string;
}

export function Hero({ emblem, title, message }: HeroProps) {
  return (
    <View className="items-center gap-4 px-2 pt-10">
      {emblem}
      <View className="gap-2">
        <Text role="heading" variant="tabTitle" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
    </View>
  );
}
