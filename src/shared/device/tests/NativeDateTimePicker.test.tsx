import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.replaceProperty(Platform, 'OS', 'android');

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const PROPS = {
  mode: 'date',
  value: new Date(0),
  languageTag: 'en',
  colorScheme: 'light',
  accessibilityLabel: 'Start',
  onChange: jest.fn(),
  onClose: jest.fn(),
} as const;

beforeEach(() => {
  jest.clearAllMocks();
  render(<NativeDateTimePicker {...PROPS} />);
});

test('a new render does not reopen the Android dialog', () => {
  screen.rerender(<NativeDateTimePicker {...PROPS} onChange={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('confirming the Android dialog reports the date and closes', () => {
  const date = new Date(86_400_000);

  openDialog.mock.lastCall?.[0].onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );

  expect(PROPS.onChange).toHaveBeenCalledWith(date);
  expect(PROPS.onClose).toHaveBeenCalled();
});

test('dismissing the Android dialog closes with no change', () => {
  openDialog.mock.lastCall?.[0].onDismiss?.();

  expect(PROPS.onChange).not.toHaveBeenCalled();
  expect(PROPS.onClose).toHaveBeenCalled();
});
