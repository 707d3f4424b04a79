import { randomUUID } from 'node:crypto';
import type { RouteTarget } from '../dev/preview/protocol';
import { sendMessage, startConversation } from '../dev/seed/messages';
import { drawScene } from '../dev/seed/pictures';
import {
  addMember,
  addOwner,
  createBuilding,
  openPhone,
  waitUntil,
  type Building,
  type Person,
  type Phone,
} from './support';
import { isApiUrl } from './support/Phone';

const POSTS_PATH = '/buildings/{buildingId}/posts';
const BOARD: RouteTarget = ['Tabs', { screen: 'Board' }];
const EVENT_DATE = '2030-03-05';

/** Each cached screen, with a text that only the server could have supplied. */
const CACHED_SCREENS: [RouteTarget, string][] = [
  [['Tabs', { screen: 'Home' }], 'Water shut-off'],
  [['Tabs', { screen: 'Notices' }], 'Water shut-off'],
  [BOARD, 'Spare chairs to give away'],
  [
    ['Tabs', { screen: 'Calendar', params: { date: EVENT_DATE } }],
    'Fire drill',
  ],
  [['Votes'], 'Repaint the lobby'],
  [['Directory'], 'Hanul Robotics'],
  [['Conversations'], 'Your parcel is at the desk'],
];

let building: Building;
let member: Person;

beforeEach(async () => {
  building = await createBuilding();
  member = await addMember(building, { name: 'Sora Lee' });
});

function createPost(body: string) {
  return building.manager.api.post(POSTS_PATH, {
    path: { buildingId: building.buildingId },
    body: { id: randomUUID(), body },
  });
}

async function listPosts() {
  const { items } = await member.api.get(POSTS_PATH, {
    path: { buildingId: building.buildingId },
  });
  return items;
}

async function listCommentBodies(postId: string) {
  const { items } = await member.api.get(`${POSTS_PATH}/{id}/comments`, {
    path: { buildingId: building.buildingId, id: postId },
  });
  return items.map(comment => comment.body);
}

async function createContent() {
  const { manager, buildingId } = building;
  const path = { buildingId };
  await manager.api.post('/buildings/{buildingId}/notices', {
    path,
    body: {
      title: 'Water shut-off',
      body: 'From 9 to 12.',
      type: 'maintenance',
      status: 'published',
      pinned: true,
    },
  });
  await createPost('Spare chairs to give away');
  await manager.api.post('/buildings/{buildingId}/calendar-events', {
    path,
    body: {
      id: randomUUID(),
      source: 'building',
      title: 'Fire drill',
      allDay: true,
      start: EVENT_DATE,
      end: EVENT_DATE,
    },
  });
  await addOwner(
    building,
    { name: 'Minjun Kim' },
    { number: '301', floor: 3, exclusiveArea: 100 },
  );
  await manager.api.post('/buildings/{buildingId}/votes', {
    path,
    body: {
      title: 'Repaint the lobby',
      description: 'The work takes one week.',
      options: [{ label: 'Yes' }, { label: 'No' }],
      deadline: `${new Date().getFullYear() + 1}-01-15T09:00:00Z`,
      thresholdPct: 50,
      showLiveTally: false,
      status: 'open',
    },
  });
  await manager.api.post('/buildings/{buildingId}/companies', {
    path,
    body: {
      name: 'Hanul Robotics',
      industry: 'Robotics',
      floor: 5,
      unitNumber: '501',
      description: '',
    },
  });
  await sendMessage(
    manager,
    await startConversation(manager, member),
    'Your parcel is at the desk',
  );
}

async function visitCachedScreens(phone: Phone) {
  for (const [route, text] of CACHED_SCREENS) {
    await phone.navigate(...route);
    await phone.waitForText(text);
  }
}

/** Lets the server commit the next POST to a URL that ends with `suffix`, and loses its response. */
async function loseNextResponse(phone: Phone, suffix: string) {
  const attempts = { count: 0 };
  await phone.page.route(
    url => url.pathname.endsWith(suffix),
    async route => {
      if (route.request().method() !== 'POST') {
        return route.fallback();
      }
      const response = await route.fetch();
      attempts.count += 1;
      return attempts.count === 1
        ? route.abort('connectionreset')
        : route.fulfill({ response });
    },
  );
  return attempts;
}

async function openPostForm(): Promise<Phone> {
  const phone = await openPhone(member);
  await phone.navigate(...BOARD);
  await phone.waitForText('No posts yet');
  await phone.pressButton('New post');
  return phone;
}

async function composeComment(phone: Phone, body: string) {
  await phone.fillField('Write a comment', body);
  await phone.pressButton('Send');
  await phone.waitForText(body);
}

describe('a cold start', () => {
  test('with no network opens every cached screen under the banner', async () => {
    await createContent();
    const phone = await openPhone(member);
    await visitCachedScreens(phone);
    await phone.setOnline(false);

    await phone.launch();

    await visitCachedScreens(phone);
    await phone.waitForText(/Last synced/);
  });

  test('on a network that never answers shows the cache at once, and the banner after the timeout', async () => {
    await createContent();
    const phone = await openPhone(member);
    await phone.waitForText('Water shut-off');
    await phone.page.route(isApiUrl, () => {});
    await phone.page.routeWebSocket(/socket\.io/, () => {});

    await phone.launch();

    await phone.waitForText('Water shut-off');
    expect(await phone.getByText(/Last synced/).count()).toBe(0);
    await phone.waitForText(/Last synced/);
  });
});

describe('a retry after a lost response', () => {
  test('gives one post', async () => {
    const phone = await openPostForm();
    const attempts = await loseNextResponse(phone, '/posts');

    await phone.fillField('Your post', 'Only once');
    await phone.pressButton('Post');

    await waitUntil(() => attempts.count === 2);
    expect(await listPosts()).toMatchObject([{ body: 'Only once' }]);
  });

  test('gives one comment', async () => {
    const post = await createPost('Spare chairs to give away');
    const phone = await openPhone(member);
    await phone.navigate('PostDetail', { postId: post.id });
    const attempts = await loseNextResponse(phone, '/comments');

    await composeComment(phone, 'Only once');

    await waitUntil(() => attempts.count === 2);
    expect(await listCommentBodies(post.id)).toEqual(['Only once']);
  });
});

describe('a post written offline', () => {
  test('arrives before a comment that was written on it', async () => {
    const phone = await openPostForm();
    await phone.setOnline(false);
    await phone.fillField('Your post', 'Whose van is on B3?');
    await phone.pressButton('Post');
    await phone
      .getByText('Whose van is on B3?')
      .and(phone.page.locator(':not(textarea)'))
      .click();
    await composeComment(phone, 'It has its lights on.');

    await phone.setOnline(true);

    const post = await waitUntil(async () => (await listPosts())[0]);
    await waitUntil(async () => (await listCommentBodies(post.id)).length > 0);
    expect(await listCommentBodies(post.id)).toEqual(['It has its lights on.']);
  });

  test('keeps its photo through a restart', async () => {
    const phone = await openPostForm();
    await phone.setOnline(false);
    await phone.updateDevice({
      imagePickerResult: {
        status: 'picked',
        images: [await drawScene('pipes')],
      },
    });
    await phone.fillField('Your post', 'This pipe is leaking');
    await phone.pressButton(/Add photo/);
    await phone.getByRole('button', /Remove photo/).waitFor();
    await phone.pressButton('Post');
    await phone.waitForText('Waiting to send');

    await phone.launch();
    await phone.setOnline(true);

    const post = await waitUntil(async () => (await listPosts())[0]);
    expect(post.images).toHaveLength(1);
  });
});
