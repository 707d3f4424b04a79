import { View } from 'react-native';

import { Text } from '../../../shared/ui';

export function ListSectionHeader({ title }: { title: string }) {
  return (
    <View className="bg-muted px-4 py-2">
      <Text role="heading" variant="label" weight="semibold">
        {title}
      </Text>
    </View>
  );
}
