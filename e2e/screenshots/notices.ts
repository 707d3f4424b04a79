import type { RouteTarget } from '../../dev/preview/protocol';
import { drawScene } from '../../dev/seed/pictures';
import type { Schemas } from '../../src/shared/api/types';
import {
  DETAIL_STATES,
  LIST_STATES,
  type ScreenContext,
  type ScreenSpec,
} from './types';

const LIST_ROUTE: RouteTarget = ['Tabs', { screen: 'Notices' }];
const ADD_PHOTO_LABELS = { en: 'Add photo', ko: '사진 추가' };

/** Opens the first notice of the list that `query` selects. */
function createNoticeRoute(
  routeName: 'NoticeDetail' | 'NoticeForm',
  query: { status?: Schemas['NoticeStatus']; type?: Schemas['NoticeType'] },
) {
  return async ({
    person,
    buildingId,
  }: ScreenContext): Promise<RouteTarget> => {
    const { items } = await person.api.get('/buildings/{buildingId}/notices', {
      path: { buildingId },
      query,
    });
    return [routeName, { noticeId: String(items[0]?.id) }];
  };
}

export const noticesScreens: ScreenSpec[] = [
  { name: 'list', user: 'tenant', route: LIST_ROUTE, states: LIST_STATES },
  {
    name: 'list-manager',
    user: 'manager',
    route: LIST_ROUTE,
    states: ['empty'],
  },
  {
    name: 'detail',
    user: 'tenant2',
    route: createNoticeRoute('NoticeDetail', { type: 'urgent' }),
    states: DETAIL_STATES,
  },
  {
    name: 'detail-manager',
    user: 'manager',
    route: createNoticeRoute('NoticeDetail', { type: 'maintenance' }),
  },
  {
    name: 'menu',
    user: 'manager',
    route: createNoticeRoute('NoticeDetail', { type: 'general' }),
    interact: (phone, pickText) =>
      phone.pressButton(pickText({ en: 'More actions', ko: '더 보기' })),
  },
  {
    name: 'viewer',
    user: 'tenant2',
    route: createNoticeRoute('NoticeDetail', { type: 'event' }),
    interact: phone => phone.pressButton(/^Photo 1|1번째$/),
  },
  {
    name: 'drafts',
    user: 'manager',
    route: ['NoticeDrafts'],
    states: ['empty'],
  },
  {
    name: 'draft',
    user: 'manager',
    route: createNoticeRoute('NoticeDetail', {
      status: 'draft',
      type: 'event',
    }),
  },
  {
    name: 'form',
    user: 'manager',
    route: ['NoticeForm', {}],
    interact: async (phone, pickText) => {
      await phone.updateDevice({
        imagePickerResult: {
          status: 'picked',
          images: [await drawScene('garden')],
        },
      });
      await phone.pressButton(pickText(ADD_PHOTO_LABELS));
    },
  },
  {
    name: 'form-photos-denied',
    user: 'manager',
    route: ['NoticeForm', {}],
    interact: async (phone, pickText) => {
      await phone.updateDevice({ imagePickerResult: { status: 'denied' } });
      await phone.pressButton(pickText(ADD_PHOTO_LABELS));
    },
  },
  {
    name: 'form-edit',
    user: 'manager',
    route: createNoticeRoute('NoticeForm', { type: 'urgent' }),
    interact: (phone, pickText) =>
      phone
        .getByText(pickText({ en: 'Notify again', ko: '다시 알리기' }))
        .scrollIntoViewIfNeeded(),
  },
];
