import { useTranslation } from '../../../shared/i18n';
import { Chip, useActionSheet } from '../../../shared/ui';

interface MenuFilterProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  /** Undefined selects every value. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens its options in a sheet, and shows the chosen one. */
export function MenuFilter<Value>({
  label,
  options,
  value,
  onChange,
}: MenuFilterProps<Value>) {
  const { t } = useTranslation();
  const showActionSheet = useActionSheet();
  const selectedOption = options.find(option => option.value === value);

  async function chooseOption() {
    const chosenOption = await showActionSheet({
      title: label,
      options: [{ value: undefined, label: t('all') }, ...options].map(
        option => ({
          value: option,
          label: option.label,
          isSelected: option.value === value,
        }),
      ),
    });
    if (chosenOption) {
      onChange(chosenOption.value);
    }
  }

  return (
    <Chip
      hasMenu
      label={selectedOption?.label ?? label}
      isSelected={value !== undefined}
      onPress={chooseOption}
    />
  );
}
