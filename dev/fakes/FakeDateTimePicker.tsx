import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/shared/services';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text input that takes `2027-03-01` or `14:30`. */
export function FakeDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  const pattern = PATTERN_BY_MODE[mode];

  function handleChangeText(text: string) {
    const parsedDate = parse(text, pattern, value);
    if (text.length !== pattern.length || !isValid(parsedDate)) {
      return;
    }
    if (mode === 'date') {
      parsedDate.setHours(value.getHours(), value.getMinutes());
    }
    onChange(parsedDate);
  }

  return (
    <TextInput
      testID="date-time-picker"
      accessibilityLabel={accessibilityLabel}
      className="h-12 rounded-xl bg-muted text-center text-base text-foreground"
      defaultValue={format(value, pattern)}
      onChangeText={handleChangeText}
    />
  );
}
