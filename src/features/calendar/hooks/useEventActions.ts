import { useApi, type Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useAssertOnline } from '../../../shared/offline';
import { useInvalidate } from '../../../shared/query';
import { useBuilding, useSession } from '../../../shared/session';
import { useWriteQueue } from '../../../shared/writeQueue';
import type { CalendarItem } from '../calendarItems';
import {
  convertToRequestFields,
  getCoveredDates,
  type EventFormValues,
} from '../eventForm';

const EVENTS_PATH = '/buildings/{buildingId}/calendar-events';
const EVENT_PATH = '/buildings/{buildingId}/calendar-events/{id}';

/** Personal events go through the write queue. Building events reach everyone, so they need a connection. */
export function useEventActions() {
  const api = useApi();
  const format = useFormat();
  const invalidate = useInvalidate();
  const assertOnline = useAssertOnline();
  const { enqueue } = useWriteQueue<Schemas['CalendarItem']>('calendarEvent');
  const { buildingId } = useBuilding();
  const { user } = useSession();

  function buildPreview(
    id: string,
    values: EventFormValues,
  ): Schemas['CalendarItem'] {
    return {
      ...convertToRequestFields(values, format),
      ...getCoveredDates(values, format),
      id,
      buildingId,
      ownerId: user.id,
      source: 'personal',
      kind: 'event',
      sourceId: null,
    };
  }

  async function sendImmediately(sendRequest: () => Promise<unknown>) {
    assertOnline();
    await sendRequest();
    await invalidate('calendarEvent');
  }

  function createEvent(id: string, values: EventFormValues) {
    const body = {
      id,
      source: values.source,
      ...convertToRequestFields(values, format),
    };
    if (values.source === 'building') {
      return sendImmediately(() =>
        api.post(EVENTS_PATH, { path: { buildingId }, body }),
      );
    }
    return enqueue({
      operation: 'create',
      itemId: id,
      request: {
        method: 'post',
        path: EVENTS_PATH,
        params: { buildingId },
        body,
      },
      preview: buildPreview(id, values),
    });
  }

  function updateEvent(id: string, values: EventFormValues) {
    const body = convertToRequestFields(values, format);
    if (values.source === 'building') {
      return sendImmediately(() =>
        api.patch(EVENT_PATH, { path: { buildingId, id }, body }),
      );
    }
    return enqueue({
      operation: 'update',
      itemId: id,
      request: {
        method: 'patch',
        path: EVENT_PATH,
        params: { buildingId, id },
        body,
      },
      preview: buildPreview(id, values),
    });
  }

  function deleteEvent({ id, source }: CalendarItem) {
    if (source === 'building') {
      return sendImmediately(() =>
        api.delete(EVENT_PATH, { path: { buildingId, id } }),
      );
    }
    return enqueue({
      operation: 'delete',
      itemId: id,
      request: {
        method: 'delete',
        path: EVENT_PATH,
        params: { buildingId, id },
      },
    });
  }

  return { createEvent, updateEvent, deleteEvent };
}
