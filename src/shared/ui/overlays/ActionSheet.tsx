import Check from 'lucide-react-native/icons/check';
import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useTranslation } from '../../i18n';
import { Button } from '../components/Button';
import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';
import { Sheet } from './Sheet';

export interface ActionSheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  isSelected?: boolean;
}

export interface ActionSheetRequest<Value> {
  title?: string;
  options: readonly ActionSheetOption<Value>[];
}

interface ActionSheetProps extends ActionSheetRequest<unknown> {
  /** Called after the sheet has closed, because iOS presents one modal at a time. */
  onResult: (chosenIndex: number | null) => void;
}

export function ActionSheet({ title, options, onResult }: ActionSheetProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  const chosenIndexRef = useRef<number | null>(null);

  function closeSheet(chosenIndex: number | null) {
    chosenIndexRef.current = chosenIndex;
    setIsOpen(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={() => onResult(chosenIndexRef.current)}
    >
      <View className="-mx-4">
        {options.map((option, index) => (
          <OptionRow
            key={index}
            option={option}
            onPress={() => closeSheet(index)}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        label={t('cancel')}
        onPress={() => closeSheet(null)}
      />
    </Sheet>
  );
}

function OptionRow({
  option,
  onPress,
}: {
  option: ActionSheetOption<unknown>;
  onPress: () => void;
}) {
  const regularColor = option.isSelected ? 'primary' : 'default';
  const color = option.isDestructive ? 'destructive' : regularColor;
  return (
    <Pressable
      role="button"
      aria-label={option.label}
      accessibilityHint={option.description}
      aria-selected={option.isSelected}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:bg-muted"
    >
      {option.icon && <Icon icon={option.icon} color={color} />}
      <View className="flex-1">
        <Text weight="medium" color={color}>
          {option.label}
        </Text>
        {option.description ? (
          <Text variant="secondary">{option.description}</Text>
        ) : null}
      </View>
      {option.isSelected && <Icon icon={Check} color="primary" />}
    </Pressable>
  );
}
