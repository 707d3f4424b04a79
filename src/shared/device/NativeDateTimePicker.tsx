import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../services';

const CENTERED_STYLE = { alignSelf: 'center' } as const;

function InlinePicker({
  languageTag,
  colorScheme,
  onChange,
  mode,
  value,
  minimumDate,
  accessibilityLabel,
}: DateTimePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      locale={languageTag}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      style={CENTERED_STYLE}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Uses the imperative API, because the library's component reopens its dialog when a callback changes. */
function DialogPicker({
  mode,
  value,
  minimumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onChange(date);
        onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <DialogPicker {...props} />
  ) : (
    <InlinePicker {...props} />
  );
}
