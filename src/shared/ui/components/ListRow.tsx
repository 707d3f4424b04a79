import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '../theme/theme';
import { CountBadge } from './Badge';
import { Divider } from './Card';
import { Icon, IconTile, type IconComponent } from './Icon';
import { SectionLabel } from './Section';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  value?: string | null;
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  badgeCount?: number;
  onPress?: () => void;
  isDestructive?: boolean;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  badgeCount = 0,
  onPress,
  isDestructive = false,
  hasChevron = onPress !== undefined && !isDestructive,
}: ListRowProps) {
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-3">
      {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />}
      {leading}
      <View className="flex-1">
        <Text weight="medium" color={isDestructive ? 'destructive' : 'default'}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text
          variant="secondary"
          numberOfLines={2}
          className="max-w-[50%] text-right"
        >
          {value}
        </Text>
      ) : null}
      <CountBadge count={badgeCount} />
      {trailing ? <View>{trailing}</View> : null}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="active:bg-muted"
    >
      {content}
    </Pressable>
  );
}

interface RowGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function RowGroup({ title, footer, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-3">
      {title ? <SectionLabel title={title} /> : null}
      <View className="overflow-hidden rounded-2xl border border-border bg-card">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <Text variant="caption" className="-mt-1 px-1">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
