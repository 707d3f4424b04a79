import type { Schemas } from '../../src/shared/api/types';
import type { LocalImage } from '../../src/shared/services/types';
import { getInstant, getInstantHoursAgo, type SeedContext } from './context';
import { drawPoster, drawScene } from './pictures';

const DAY_HOURS = 24;

type SeedNotice = Pick<
  Schemas['CreateNoticeRequest'],
  'title' | 'type' | 'pinned' | 'eventStart' | 'eventEnd'
> & {
  paragraphs: string[];
  /** A notice without it is a draft. */
  hoursAgo?: number;
  drawImages?: () => Promise<LocalImage>[];
};

function createSchedule(dayOffset: number, startTime: string, endTime: string) {
  return {
    eventStart: getInstant(dayOffset, startTime),
    eventEnd: getInstant(dayOffset, endTime),
  };
}

/** Oldest first, so that the last pinned notice is at the top. */
const NOTICES: SeedNotice[] = [
  {
    type: 'general',
    title: 'Recycling and bulky waste guide',
    hoursAgo: 41 * DAY_HOURS,
    paragraphs: [
      'The recycling room on B1 is open from 7 AM to 8 PM. Flatten boxes, and separate paper, plastic, cans and glass.',
      'Furniture, pallets and electronics are bulky waste. Buy a sticker at the management office (room 201) and leave the item at the loading dock on Thursday.',
    ],
    drawImages: () => [drawPoster('recycle', 140)],
  },
  {
    type: 'general',
    title: 'Parking rules and visitor registration',
    pinned: true,
    hoursAgo: 24 * DAY_HOURS,
    paragraphs: [
      'Visitors park free for the first 2 hours, then pay ₩1,000 per 30 minutes. Register the plate number at the lobby kiosk before the car leaves.',
      'Each unit has one free parking permit. An additional monthly permit costs ₩80,000.',
      'B1 is for visitors and deliveries. Permit holders park on B2 to B4. The EV chargers on B2 have a limit of 4 hours.',
    ],
    drawImages: () => [drawScene('parking')],
  },
  {
    type: 'maintenance',
    title: '지하주차장 바닥 물청소 안내',
    hoursAgo: 13 * DAY_HOURS,
    ...createSchedule(-9, '08:00', '17:00'),
    paragraphs: [
      '지하 2층부터 4층까지 주차장 바닥 물청소를 실시합니다. 당일 오전 8시 전까지 차량을 지하 1층이나 옥외 주차장으로 옮겨 주세요.',
      '청소 후에는 바닥이 미끄러우니 서행해 주시기 바랍니다.',
    ],
  },
  {
    type: 'general',
    title: 'Meeting rooms are now open for booking',
    hoursAgo: 9 * DAY_HOURS,
    paragraphs: [
      'Meeting rooms A (12 seats) and B (6 seats) on the second floor have new displays and video equipment.',
      'Each company has 10 free hours a month. Book at the management office, up to two weeks ahead.',
    ],
    drawImages: () => [
      drawScene('office'),
      drawScene('office', 30),
      drawScene('cafe', 20),
    ],
  },
  {
    type: 'general',
    title: '이번 달 관리비 고지서 발송 및 납부 안내',
    hoursAgo: 6 * DAY_HOURS,
    paragraphs: [
      '관리비 고지서를 각 호실 우편함에 넣어 드렸습니다. 납부 기한은 매월 25일이며, 기한이 지나면 연체료 2%가 붙습니다.',
      '자동이체 신청과 세금계산서 문의는 관리사무소(201호)로 연락해 주세요.',
    ],
  },
  {
    type: 'event',
    title: 'Rooftop networking lunch for tenant companies',
    hoursAgo: 3 * DAY_HOURS,
    ...createSchedule(8, '11:30', '13:30'),
    paragraphs: [
      'Meet your neighbors in the rooftop garden. Lunch is provided, and Morning Bean Roasters is serving the coffee.',
      'Companies that moved in this year get three minutes to introduce themselves. If it rains, we move to the second-floor lounge.',
    ],
    drawImages: () => [drawScene('garden', 150), drawScene('cafe', 30)],
  },
  {
    type: 'maintenance',
    title: 'Freight elevator inspection',
    hoursAgo: 26,
    ...createSchedule(4, '13:00', '17:00'),
    paragraphs: [
      'Freight elevator 2 is out of service during its annual safety inspection. Please schedule large deliveries for the morning.',
      'Freight elevator 1 and the passenger elevators run as usual.',
    ],
  },
  {
    type: 'general',
    title: '출입카드 교체 신청을 받습니다',
    hoursAgo: 5,
    paragraphs: [
      '출입 시스템 교체에 따라 다음 달부터 기존 출입카드를 쓸 수 없습니다. 회사별로 필요한 수량을 관리사무소에 알려 주세요.',
      '기존 카드를 반납하면 무료로 바꿔 드리며, 분실 재발급 비용은 5,000원입니다.',
    ],
    drawImages: () => [drawPoster('id-card', 250)],
  },
  {
    type: 'urgent',
    title: 'Water shut-off on all floors',
    pinned: true,
    hoursAgo: 2,
    ...createSchedule(2, '09:00', '13:00'),
    paragraphs: [
      'The water supply will be shut off in the whole building while we replace a leaking main valve and clean the tank on B4.',
      'What to do\n• Store the water you need the evening before.\n• Turn off water purifiers, ice makers and water-cooled equipment.\n• Use the restrooms on the first floor, which stay open.',
      'The water may look cloudy at first. Let it run for a minute before you use it.',
    ],
    drawImages: () => [drawScene('pipes'), drawPoster('droplet-off', 200)],
  },
  {
    type: 'event',
    title: 'Joint fire drill with the fire station',
    ...createSchedule(19, '14:00', '14:40'),
    paragraphs: [
      'When the alarm sounds, take the stairs to the courtyard. Each company names one fire warden.',
    ],
    drawImages: () => [drawPoster('fire-extinguisher', 5)],
  },
  {
    type: 'maintenance',
    title: '전기 설비 정기 점검에 따른 정전 안내',
    paragraphs: [
      '점검 일정은 한국전기안전공사와 협의 후 확정합니다. 서버와 냉장 설비는 미리 전원을 꺼 주세요.',
    ],
  },
];

export async function seedNotices({
  buildingId,
  people,
  runSql,
}: SeedContext): Promise<void> {
  const { api } = people.manager;
  const path = { buildingId };
  const earlyReaders = [
    people.owner2,
    people.owner3,
    people.owner4,
    people.tenant2,
    people.tenant3,
    people.tenant5,
  ];

  for (const { paragraphs, hoursAgo, drawImages, ...fields } of NOTICES) {
    const uploads = await Promise.all(
      (drawImages?.() ?? []).map(async file =>
        api.upload('/buildings/{buildingId}/images', {
          path,
          file: await file,
        }),
      ),
    );
    const { id } = await api.post('/buildings/{buildingId}/notices', {
      path,
      body: {
        ...fields,
        body: paragraphs.join('\n\n'),
        status: hoursAgo === undefined ? 'draft' : 'published',
        images: uploads.map(upload => upload.id),
      },
    });
    if (hoursAgo === undefined) {
      continue;
    }
    await runSql(
      'UPDATE notices SET created_at = $2, published_at = $2 WHERE id = $1',
      [id, getInstantHoursAgo(hoursAgo)],
    );
    // The test logins have the last two days' notices left to read.
    const readers =
      hoursAgo > 2 * DAY_HOURS
        ? [...earlyReaders, people.owner, people.tenant, people.tenant4]
        : earlyReaders;
    for (const reader of readers) {
      await reader.api.put('/buildings/{buildingId}/notices/{id}/read', {
        path: { buildingId, id },
      });
    }
  }
  // Backdated notices must not arrive as new pushes at the first sign-in.
  await runSql(
    "DELETE FROM pending_pushes USING pushes WHERE pushes.id = push_id AND type = 'notice'",
  );
}
