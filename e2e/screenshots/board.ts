import type { RouteTarget } from '../../dev/preview/protocol';
import {
  DETAIL_STATES,
  LIST_STATES,
  type ScreenContext,
  type ScreenSpec,
} from './types';

const BOARD_ROUTE: RouteTarget = ['Tabs', { screen: 'Board' }];

async function findPostId(
  { person, buildingId }: ScreenContext,
  search: string,
): Promise<string> {
  const { items } = await person.api.get('/buildings/{buildingId}/posts', {
    path: { buildingId },
    query: { search },
  });
  return items[0]!.id;
}

export const boardScreens: ScreenSpec[] = [
  { name: 'feed', user: 'tenant', route: BOARD_ROUTE, states: LIST_STATES },
  {
    name: 'post',
    user: 'tenant',
    route: async context => [
      'PostDetail',
      { postId: await findPostId(context, 'chargers') },
    ],
    states: DETAIL_STATES,
  },
  {
    name: 'post-with-photos',
    user: 'owner',
    route: async context => [
      'PostDetail',
      { postId: await findPostId(context, 'rooftop') },
    ],
  },
  {
    name: 'comment-editor',
    user: 'tenant',
    route: async context => [
      'PostDetail',
      { postId: await findPostId(context, 'chargers') },
    ],
    interact: async (phone, pickText) => {
      await phone
        .getByRole(
          'button',
          pickText({ en: 'Comment actions', ko: '댓글 메뉴' }),
        )
        .first()
        .click();
      await phone.pressButton(pickText({ en: 'Edit', ko: '수정' }));
    },
  },
  {
    name: 'hidden-post',
    user: 'manager',
    route: async ({ person, buildingId }) => {
      const { items } = await person.api.get(
        '/buildings/{buildingId}/reports',
        { path: { buildingId }, query: { status: 'hidden' } },
      );
      return ['PostDetail', { postId: items[0]!.targetId }];
    },
  },
  {
    name: 'pending-post',
    user: 'tenant',
    route: BOARD_ROUTE,
    interact: async (phone, pickText) => {
      await phone.pressButton(pickText({ en: 'New post', ko: '글쓰기' }));
      await phone.setOnline(false);
      await phone.fillField(
        pickText({ en: 'Your post', ko: '내용' }),
        'The B2 barrier is stuck. Use the east exit.',
      );
      await phone.pressButton(pickText({ en: 'Post', ko: '등록' }));
      await phone.waitForText(
        pickText({ en: 'Waiting to send', ko: '전송 대기 중' }),
      );
    },
  },
  { name: 'new-post', user: 'tenant', route: ['PostForm', {}] },
  {
    name: 'edit-post',
    user: 'owner2',
    route: async context => [
      'PostForm',
      { postId: await findPostId(context, 'rooftop') },
    ],
  },
];
