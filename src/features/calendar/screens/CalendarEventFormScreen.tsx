import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { TEXT_LIMITS } from '../../../shared/api';
import { useFormat, useToday } from '../../../shared/format';
import {
  FormDateTimeField,
  FormScreen,
  FormSwitchRow,
  FormTextField,
  useZodForm,
} from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useBuilding } from '../../../shared/session';
import {
  DateTimeField,
  QueryScreen,
  RowGroup,
  SegmentedControl,
  Text,
  useToast,
} from '../../../shared/ui';
import { createClientId } from '../../../shared/writeQueue';
import {
  convertToFormValues,
  createDefaultValues,
  createEventSchema,
  type EventFormValues,
} from '../eventForm';
import { useEventActions } from '../hooks/useEventActions';
import { useCalendarEvent } from '../queries';

export function CalendarEventFormScreen({
  route,
}: ScreenProps<'CalendarEventForm'>) {
  const { eventId, date } = route.params;
  return eventId ? (
    <EditEventForm eventId={eventId} />
  ) : (
    <NewEventForm date={date} />
  );
}

function NewEventForm({ date }: { date?: string }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { isManager, timeZone } = useBuilding();
  const format = useFormat();
  const today = useToday();
  const toast = useToast();
  const { createEvent } = useEventActions();
  // One id for every attempt, so that a retry after a lost response adds no second event.
  const [eventId] = useState(createClientId);

  return (
    <EventForm
      title={t('newEvent')}
      canChooseSource={isManager}
      initialValues={createDefaultValues(date ?? today, today, timeZone)}
      onSubmit={async values => {
        await createEvent(eventId, values);
        toast.show(t('form.added'));
        navigation.navigate(
          'Tabs',
          {
            screen: 'Calendar',
            params: { date: format.localDate(values.start) },
          },
          { pop: true },
        );
      }}
    />
  );
}

function EditEventForm({ eventId }: { eventId: string }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  const { updateEvent } = useEventActions();
  const query = useCalendarEvent(eventId);

  return (
    <QueryScreen title={t('editEvent')} query={query}>
      {event => (
        <EventForm
          title={t('editEvent')}
          canChooseSource={false}
          initialValues={convertToFormValues(event, timeZone)}
          onSubmit={async values => {
            await updateEvent(eventId, values);
            navigation.goBack();
          }}
        />
      )}
    </QueryScreen>
  );
}

interface EventFormProps {
  title: string;
  canChooseSource: boolean;
  initialValues: EventFormValues;
  onSubmit: (values: EventFormValues) => Promise<void>;
}

function EventForm({
  title,
  canChooseSource,
  initialValues,
  onSubmit,
}: EventFormProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const form = useZodForm(createEventSchema(useFormat()), initialValues);
  const { control } = form;
  const [source, isAllDay, start] = useWatch({
    control,
    name: ['source', 'allDay', 'start'],
  });
  const mode = isAllDay ? 'date' : 'datetime';

  /** Moves the end with the start, so that the event keeps its duration. */
  function changeStart(newStart: Date | null) {
    if (newStart) {
      const durationMs = Math.max(
        0,
        form.getValues('end').getTime() - start.getTime(),
      );
      form.setValue('start', newStart, { shouldDirty: true });
      form.setValue('end', new Date(newStart.getTime() + durationMs), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={onSubmit}
    >
      <View className="gap-2">
        {canChooseSource && (
          <SegmentedControl
            options={[
              { value: 'personal', label: t('visibility.personal.title') },
              { value: 'building', label: t('visibility.building.title') },
            ]}
            value={source}
            onChange={newSource => form.setValue('source', newSource)}
          />
        )}
        <Text variant="secondary">{t(`visibility.${source}.description`)}</Text>
      </View>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t(`form.titlePlaceholder.${source}`)}
        characterLimit={TEXT_LIMITS.CalendarEventTitle.maxLength}
      />
      <RowGroup>
        <FormSwitchRow control={control} name="allDay" title={t('allDay')} />
      </RowGroup>
      <DateTimeField
        label={t('form.start')}
        mode={mode}
        value={start}
        onChange={changeStart}
        error={form.formState.errors.start?.message}
      />
      <FormDateTimeField
        control={control}
        name="end"
        label={t('form.end')}
        mode={mode}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('note')}
        placeholder={t('common:optional')}
        multiline
        characterLimit={TEXT_LIMITS.CalendarEventNote.maxLength}
      />
    </FormScreen>
  );
}
