import { randomUUID } from 'node:crypto';
import type { CastKey } from './cast';
import { getInstantHoursAgo, type SeedContext } from './context';
import { drawScene } from './pictures';

interface PostSeed {
  author: CastKey;
  hoursAgo: number;
  body: string;
  scenes?: Parameters<typeof drawScene>[];
  comments?: [author: CastKey, body: string][];
  reports?: [reporter: CastKey, reason: string][];
  isHidden?: boolean;
}

const POSTS: PostSeed[] = [
  {
    author: 'owner2',
    hoursAgo: 0.7,
    body: 'The rooftop garden has new benches and shade. We had lunch up there today, and it was almost empty.',
    scenes: [
      ['garden', 130],
      ['building', 205],
      ['cafe', 25],
    ],
    comments: [
      ['tenant4', 'I had no idea we could go up. Which elevator?'],
      ['owner2', 'Elevator 3 goes all the way. The door is open until 20:00.'],
    ],
  },
  {
    author: 'owner3',
    hoursAgo: 3,
    body: '지하주차장 B2 12번 기둥 옆 흰색 승합차 전조등이 켜져 있습니다. 차주분 확인해 보세요.',
    comments: [['owner5', '저희 차입니다. 알려 주셔서 감사합니다!']],
  },
  {
    author: 'owner',
    hoursAgo: 6,
    body: 'Both EV chargers on B1 are taken by 8:30 every day, often by cars that finished charging hours ago. Could we agree to move within 30 minutes of a full charge?',
    comments: [
      ['tenant', 'Yes, please. I had to charge at the mall twice last week.'],
      [
        'tenant3',
        '충전이 끝나면 연락받을 수 있게 차에 번호를 남겨 두면 좋겠어요.',
      ],
      [
        'manager',
        "Thanks for raising this. We'll put up signs this week, and we're getting quotes for four more.",
      ],
      ['owner', 'Great, thank you.'],
    ],
  },
  {
    author: 'tenant5',
    hoursAgo: 21,
    body: 'We roasted a new Ethiopian this morning. Show this post at the counter for a free tasting cup until Friday.',
    scenes: [['cafe', 20]],
    comments: [
      ['tenant2', 'Tried it. Tastes like blueberries.'],
      ['owner4', 'Do you sell it by the bag?'],
      ['tenant5', 'We do, in 200 g and 1 kg.'],
    ],
  },
  {
    author: 'tenant2',
    hoursAgo: 28,
    body: "We're giving away four desks (1400 × 700) and two office chairs. Pick them up from unit 503 by Thursday. We have a cart you can borrow.",
    scenes: [
      ['office', 210],
      ['office', 35],
    ],
    comments: [['tenant6', '책상 두 개 가져가도 될까요? 메시지 드렸습니다.']],
  },
  {
    author: 'tenant3',
    hoursAgo: 47,
    body: '어제 3호기 엘리베이터에서 검은색 무선 이어폰 케이스를 주웠습니다. 1층 관리사무소에 맡겨 두었어요.',
  },
  {
    author: 'tenant4',
    hoursAgo: 55,
    body: 'Guaranteed 30% monthly return on a new coin listing. Only ten places left. Message me today!',
    reports: [
      ['owner4', 'misleading'],
      ['tenant2', 'spam'],
    ],
  },
  {
    author: 'manager',
    hoursAgo: 74,
    body: 'A reminder that the loading dock is for stops of up to 30 minutes. For a longer delivery or a move, call the office a day ahead and we will reserve the freight elevator.',
    scenes: [['warehouse', 30]],
    comments: [
      ['owner5', '오전 9~10시가 가장 붐빕니다. 큰 짐은 오후를 추천드려요.'],
    ],
  },
  {
    author: 'tenant',
    hoursAgo: 98,
    body: 'Anyone up for a running club? 5 km along Anyangcheon on Wednesdays at 18:30, starting from the lobby. All paces are welcome.',
    comments: [
      ['tenant4', "I'm in."],
      ['owner2', 'Slow but keen. See you there.'],
      ['tenant3', '저도 참여할게요!'],
    ],
  },
  {
    author: 'owner5',
    hoursAgo: 120,
    body: '매일 하역장을 막는 회색 트럭 차주 연락처 공유합니다. 다들 전화 한 통씩 해 주세요.',
    reports: [['tenant6', 'privacy']],
    isHidden: true,
  },
  {
    author: 'owner4',
    hoursAgo: 150,
    body: "We're holding a free 30-minute session on year-end tax settlement for small employers, in unit 901. Leave a comment if you'd like a seat.",
    comments: [['owner', 'Two seats for us, please.']],
  },
  {
    author: 'tenant6',
    hoursAgo: 215,
    body: '근처 점심 맛집 추천받습니다. 구내식당 말고 걸어서 10분 안쪽이면 좋겠어요.',
    comments: [
      ['owner3', '길 건너 골목 순댓국집 괜찮습니다. 12시 전에 가셔야 해요.'],
      ['tenant5', 'The noodle shop behind the station is great too.'],
    ],
  },
  {
    author: 'owner',
    hoursAgo: 300,
    body: 'Photos from our open house. Thanks to everyone who came by to see the carts.',
    scenes: [
      ['warehouse', 215],
      ['office', 190],
      ['building', 225],
      ['cafe', 30],
      ['garden', 110],
    ],
  },
];

export async function seedBoard(context: SeedContext): Promise<void> {
  for (const post of POSTS) {
    const postId = await createPost(context, post);
    await createComments(context, postId, post);
    await moderatePost(context, postId, post);
  }
}

async function createPost(
  { buildingId, people, runSql }: SeedContext,
  { author, hoursAgo, body, scenes = [] }: PostSeed,
): Promise<string> {
  const path = { buildingId };
  const { api } = people[author];
  const images: string[] = [];
  for (const scene of scenes) {
    const image = await api.upload('/buildings/{buildingId}/images', {
      path,
      file: await drawScene(...scene),
    });
    images.push(image.id);
  }
  const { id } = await api.post('/buildings/{buildingId}/posts', {
    path,
    body: { id: randomUUID(), body, images },
  });
  await runSql('UPDATE posts SET created_at = $2 WHERE id = $1', [
    id,
    getInstantHoursAgo(hoursAgo),
  ]);
  return id;
}

async function createComments(
  { buildingId, people, runSql }: SeedContext,
  postId: string,
  { hoursAgo, comments = [] }: PostSeed,
): Promise<void> {
  const intervalHours = Math.min(1, hoursAgo / (comments.length + 1));
  for (const [index, [author, body]] of comments.entries()) {
    const { id } = await people[author].api.post(
      '/buildings/{buildingId}/posts/{id}/comments',
      {
        path: { buildingId, id: postId },
        body: { id: randomUUID(), body },
      },
    );
    await runSql('UPDATE comments SET created_at = $2 WHERE id = $1', [
      id,
      getInstantHoursAgo(hoursAgo - (index + 1) * intervalHours),
    ]);
  }
}

async function moderatePost(
  { buildingId, people }: SeedContext,
  postId: string,
  { reports = [], isHidden }: PostSeed,
): Promise<void> {
  const path = { buildingId };
  const target = { targetKind: 'post', targetId: postId } as const;
  for (const [reporter, reason] of reports) {
    await people[reporter].api.post('/buildings/{buildingId}/reports', {
      path,
      body: { ...target, reason },
    });
  }
  if (isHidden) {
    await people.manager.api.post(
      '/buildings/{buildingId}/moderation-decisions',
      { path, body: { ...target, decision: 'hide' } },
    );
  }
}
