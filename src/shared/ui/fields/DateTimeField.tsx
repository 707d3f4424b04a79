import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { convertFromWallClock, convertToWallClock, useFormat, useTimeZone } from '../../format';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services';
import { IconButton } from '../components/Button';
import { FieldButton, FieldFrame, type FieldProps } from './FieldFrame';

export interface DateTimeFieldProps extends FieldProps {
  /** An instant, displayed and edited in the building's time zone. */
  value: Date | null;
  onChange: (value: Date | null) => void;
  mode?: 'datetime' | 'date';
  minimumDate?: Date;
  isClearable?: boolean;
}

export function DateTimeField({ value, onChange, mode = 'datetime', minimumDate, isClearable = false, ...fieldProps }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const format = useFormat();
  const timeZone = useTimeZone();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const { label } = fieldProps;
  const hasError = Boolean(fieldProps.error);

  function openPicker(nextMode: 'date' | 'time') {
    Keyboard.dismiss();
    setPickerMode(nextMode);
  }

  return (
    <FieldFrame {...fieldProps}>
      <View className="flex-row items-center gap-2">
        <FieldButton
          className="grow-[3] shrink"
          label={t('fields.date', { label })}
          text={value ? format.shortDate(value) : t('fields.chooseDate')}
          isPlaceholder={!value}
          hasError={hasError}
          icon={CalendarDays}
          onPress={() => openPicker('date')}
        />
        {value && mode === 'datetime' && (
          <FieldButton className="shrink grow" label={t('fields.time', { label })} text={format.time(value)} hasError={hasError} icon={Clock} onPress={() => openPicker('time')} />
        )}
        {value && isClearable && <IconButton icon={X} color="muted" label={t('fields.clear', { label })} onPress={() => onChange(null)} />}
      </View>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          accessibilityLabel={label}
          value={convertToWallClock(value ?? startOfHour(addHours(minimumDate ?? new Date(), 1)), timeZone)}
          minimumDate={minimumDate && convertToWallClock(minimumDate, timeZone)}
          onCancel={() => setPickerMode(null)}
          onConfirm={wallClock => {
            setPickerMode(null);
            onChange(convertFromWallClock(wallClock, timeZone));
          }}
        />
      )}
    </FieldFrame>
  );
}
