import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconComponent;
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu = false,
}: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'default';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        {icon && (
          <Icon
            icon={icon}
            size={15}
            color={isSelected ? 'onPrimary' : 'muted'}
          />
        )}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} size={15} color={color} />}
      </View>
    </Pressable>
  );
}

interface FilterChipsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Extends past the screen gutter of its parent, so that the chips scroll from edge to edge. */
export function FilterChips<const Value>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={
              option.count === undefined
                ? option.label
                : `${option.label} ${option.count}`
            }
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
