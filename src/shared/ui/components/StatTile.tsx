import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  caption?: string;
  icon?: IconComponent;
}

export function StatTile({ label, value, caption, icon }: StatTileProps) {
  return (
    <Card className="flex-1 gap-1">
      <View className="flex-row items-center gap-1.5">
        {icon && <Icon icon={icon} size={14} color="muted" />}
        <Text variant="caption" weight="medium" className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="title">{value}</Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}
