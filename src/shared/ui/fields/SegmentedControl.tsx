import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Text } from '../components/Text';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<const Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" className="flex-row rounded-xl bg-muted p-0.5">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 flex-1 items-center justify-center rounded-[10px] border px-2 active:opacity-70',
              isSelected
                ? 'border-border bg-card'
                : 'border-transparent bg-transparent',
            )}
          >
            <Text
              variant="label"
              weight="semibold"
              color={isSelected ? 'default' : 'muted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
