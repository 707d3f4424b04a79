import { randomUUID } from 'node:crypto';
import type { Person } from '../harness/people';
import { getInstant, getLocalDate, type SeedContext } from './context';

function createTimedEvent(
  title: string,
  dayOffset: number,
  startTime: string,
  endTime: string,
  note?: string,
) {
  return {
    title,
    note,
    allDay: false,
    start: getInstant(dayOffset, startTime),
    end: getInstant(dayOffset, endTime),
  };
}

function createAllDayEvent(
  title: string,
  firstDayOffset: number,
  lastDayOffset: number,
  note?: string,
) {
  return {
    title,
    note,
    allDay: true,
    start: getLocalDate(firstDayOffset),
    end: getLocalDate(lastDayOffset),
  };
}

type SeedEvent = ReturnType<typeof createTimedEvent>;

const BUILDING_EVENTS = [
  createTimedEvent(
    'Management committee meeting',
    -6,
    '16:00',
    '17:30',
    'Meeting room A, second floor.',
  ),
  createTimedEvent(
    'Blood donation bus',
    0,
    '10:00',
    '16:00',
    'The Red Cross bus parks at the main entrance. Bring photo ID and allow about 30 minutes.',
  ),
  createAllDayEvent(
    'Facade window cleaning',
    3,
    5,
    'Keep windows closed and blinds down while the crew passes your floor.',
  ),
  createTimedEvent(
    'Tenant yoga class',
    9,
    '12:10',
    '12:50',
    'Multipurpose hall, B1. Mats are provided.',
  ),
  createAllDayEvent('Management fee due date', 14, 14),
  createTimedEvent(
    '입주기업 대표자 간담회',
    17,
    '15:00',
    '17:00',
    '2층 대회의실',
  ),
  createAllDayEvent(
    'Bulky waste collection',
    26,
    26,
    'Bring labelled items to the loading dock by 9 AM.',
  ),
];

const PERSONAL_EVENTS = [
  createTimedEvent(
    'Supplier meeting',
    0,
    '14:00',
    '15:00',
    'Bring the revised quote and two samples.',
  ),
  createTimedEvent('Team lunch', 2, '12:00', '13:00'),
  createAllDayEvent('Trade show in Busan', 10, 11),
];

export async function seedCalendar({
  buildingId,
  people,
}: SeedContext): Promise<void> {
  async function addEvents(
    { api }: Person,
    source: 'building' | 'personal',
    events: SeedEvent[],
  ) {
    for (const event of events) {
      await api.post('/buildings/{buildingId}/calendar-events', {
        path: { buildingId },
        body: { id: randomUUID(), source, ...event },
      });
    }
  }

  await addEvents(people.manager, 'building', BUILDING_EVENTS);
  await addEvents(people.owner, 'personal', PERSONAL_EVENTS);
  await addEvents(people.tenant, 'personal', PERSONAL_EVENTS);
}
