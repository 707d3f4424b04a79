import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { useTranslation } from '../../i18n';
import { useActionSheet } from '../overlays/OverlayProvider';
import { FieldButton, FieldFrame, type FieldProps } from './FieldFrame';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<const Value>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const showActionSheet = useActionSheet();
  const selectedOption = options.find(option => option.value === value);

  async function chooseOption() {
    // Each choice resolves to its whole option, so that a null value differs from a dismissal.
    const chosenOption = await showActionSheet({
      title: fieldProps.label,
      options: options.map(option => ({
        ...option,
        value: option,
        isSelected: option === selectedOption,
      })),
    });
    if (chosenOption) {
      onChange(chosenOption.value);
    }
  }

  return (
    <FieldFrame {...fieldProps}>
      <FieldButton
        label={fieldProps.label}
        text={selectedOption?.label ?? placeholder ?? t('fields.choose')}
        isPlaceholder={!selectedOption}
        hasError={Boolean(fieldProps.error)}
        icon={ChevronDown}
        onPress={chooseOption}
      />
    </FieldFrame>
  );
}
