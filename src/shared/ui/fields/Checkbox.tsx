import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden = false,
}: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center gap-3 active:opacity-70',
        isLabelHidden && 'justify-center',
      )}
    >
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-md border-2',
          isChecked ? 'border-primary bg-primary' : 'border-input bg-card',
        )}
      >
        {isChecked && <Icon icon={Check} size={16} color="onPrimary" />}
      </View>
      {!isLabelHidden && <Text className="shrink">{label}</Text>}
    </Pressable>
  );
}
