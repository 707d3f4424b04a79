import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/shared/api/types';
import type { Person } from '../harness/people';
import type { CastKey } from './cast';
import { getInstantHoursAgo, type SeedContext } from './context';

type Line = [sender: CastKey, hoursAgo: number, body: string];

interface Dialog {
  pair: [CastKey, CastKey];
  lines: Line[];
  /** How many of the last lines stay unread. */
  unreadCount: number;
}

const DIALOGS: Dialog[] = [
  {
    pair: ['tenant', 'owner'],
    unreadCount: 0,
    lines: [
      [
        'owner',
        26,
        'Hi Sora, a pallet for Bluewave was left outside our door on the 5th floor.',
      ],
      ['owner', 25.98, 'Six boxes, they look like monitors.'],
      [
        'tenant',
        25.8,
        "That's ours, thank you! Could you keep it until tomorrow?",
      ],
      ['owner', 25.7, 'Of course. We moved it inside.'],
      ['tenant', 1.2, "We're coming up with the cart now."],
      [
        'owner',
        1.15,
        'Use freight elevator 2, the other one is being inspected.',
      ],
      ['tenant', 0.6, 'Got everything.'],
      ['tenant', 0.59, 'Coffee is on us this week ☕'],
    ],
  },
  {
    pair: ['tenant', 'manager'],
    unreadCount: 2,
    lines: [
      [
        'tenant',
        5,
        'Hello, can we register two visitor cars for Thursday morning?',
      ],
      ['manager', 0.3, 'Yes, visitors park free for three hours on B2.'],
      [
        'manager',
        0.29,
        'Send me the plate numbers by Wednesday 5 pm and I will add them.',
      ],
    ],
  },
  {
    pair: ['tenant', 'tenant3'],
    unreadCount: 1,
    lines: [
      [
        'tenant',
        9,
        '안녕하세요, 금요일 2시 공용 회의실 예약을 3시와 바꿔 주실 수 있을까요?',
      ],
      ['tenant3', 7, '네, 괜찮습니다. 관리사무소에는 제가 말씀드릴게요.'],
    ],
  },
  {
    pair: ['tenant', 'tenant5'],
    unreadCount: 0,
    lines: [
      [
        'tenant',
        75,
        'Could we get 2 kg of the house blend every other Monday?',
      ],
      [
        'tenant5',
        74,
        "Sure. I'll drop the first bag at your office next week.",
      ],
    ],
  },
  {
    pair: ['owner', 'manager'],
    unreadCount: 1,
    lines: [
      [
        'owner',
        30,
        'The corridor light next to our unit has been flickering since Monday.',
      ],
      [
        'manager',
        28,
        'Thanks for telling us. Facilities will replace it this afternoon.',
      ],
      ['owner', 3, 'Fixed, thank you!'],
    ],
  },
  {
    pair: ['owner3', 'manager'],
    unreadCount: 1,
    lines: [
      [
        'owner3',
        2,
        '다음 주 화요일 오전에 장비 반입이 있어 화물 엘리베이터를 예약하고 싶습니다.',
      ],
    ],
  },
];

export async function startConversation(
  person: Person,
  peer: Pick<Person, 'userId'>,
): Promise<string> {
  const { id } = await person.api.post(
    '/buildings/{buildingId}/conversations',
    {
      path: { buildingId: person.buildingId },
      body: { userId: peer.userId },
    },
  );
  return id;
}

export function sendMessage(
  sender: Person,
  conversationId: string,
  body: string,
): Promise<Schemas['Message']> {
  return sender.api.post(
    '/buildings/{buildingId}/conversations/{id}/messages',
    {
      path: { buildingId: sender.buildingId, id: conversationId },
      body: { id: randomUUID(), body },
    },
  );
}

async function seedDialog(
  { people, buildingId, runSql }: SeedContext,
  { pair, lines, unreadCount }: Dialog,
) {
  const id = await startConversation(people[pair[0]], people[pair[1]]);
  for (const [index, [sender, hoursAgo, body]] of lines.entries()) {
    const message = await sendMessage(people[sender], id, body);
    await runSql(
      `WITH message AS (UPDATE messages SET sent_at = $1 WHERE id = $2)
       UPDATE conversations SET last_message_at = $1 WHERE id = $3`,
      [getInstantHoursAgo(hoursAgo), message.id, id],
    );
    if (index < lines.length - unreadCount) {
      const reader = people[sender === pair[0] ? pair[1] : pair[0]];
      await reader.api.post('/buildings/{buildingId}/conversations/{id}/read', {
        path: { buildingId, id },
        body: { upToMessageId: message.id },
      });
    }
  }
}

export async function seedMessages(context: SeedContext): Promise<void> {
  for (const dialog of DIALOGS) {
    await seedDialog(context, dialog);
  }
}
