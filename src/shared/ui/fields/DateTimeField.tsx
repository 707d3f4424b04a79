import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import {
  convertFromWallClock,
  convertToWallClock,
  useFormat,
  useTimeZone,
} from '../../format';
import { useLanguage, useTranslation } from '../../i18n';
import { useServices } from '../../services';
import { IconButton } from '../components/Button';
import { useTheme } from '../theme/theme';
import { FieldButton, FieldFrame, type FieldProps } from './FieldFrame';

export interface DateTimeFieldProps extends FieldProps {
  /** An instant, displayed and edited in the building's time zone. */
  value: Date | null;
  onChange: (value: Date | null) => void;
  mode?: 'datetime' | 'date';
  minimumDate?: Date;
  isClearable?: boolean;
}

export function DateTimeField({
  value,
  onChange,
  mode = 'datetime',
  minimumDate,
  isClearable = false,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { scheme } = useTheme();
  const language = useLanguage();
  const format = useFormat();
  const timeZone = useTimeZone();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const { label } = fieldProps;
  const hasError = Boolean(fieldProps.error);

  function togglePicker(nextMode: 'date' | 'time') {
    Keyboard.dismiss();
    setPickerMode(nextMode === pickerMode ? null : nextMode);
    // An inline picker reports no change when the user keeps the date that it opens on.
    if (!value) {
      onChange(startOfHour(addHours(minimumDate ?? new Date(), 1)));
    }
  }

  return (
    <FieldFrame {...fieldProps}>
      <View className="flex-row flex-wrap items-center gap-2">
        <FieldButton
          className="max-w-full grow"
          label={t('fields.date', { label })}
          text={value ? format.shortDate(value) : t('fields.chooseDate')}
          isPlaceholder={!value}
          hasError={hasError}
          icon={CalendarDays}
          onPress={() => togglePicker('date')}
        />
        {value && mode === 'datetime' && (
          <FieldButton
            className="min-w-32"
            label={t('fields.time', { label })}
            text={format.time(value)}
            hasError={hasError}
            icon={Clock}
            onPress={() => togglePicker('time')}
          />
        )}
        {value && isClearable && (
          <IconButton
            icon={X}
            color="muted"
            label={t('fields.clear', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {pickerMode && value && (
        <DateTimePicker
          mode={pickerMode}
          accessibilityLabel={label}
          value={convertToWallClock(value, timeZone)}
          minimumDate={minimumDate && convertToWallClock(minimumDate, timeZone)}
          languageTag={language}
          colorScheme={scheme}
          onChange={wallClock =>
            onChange(convertFromWallClock(wallClock, timeZone))
          }
          onClose={() => setPickerMode(null)}
        />
      )}
    </FieldFrame>
  );
}
