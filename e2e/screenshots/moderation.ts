import { LIST_STATES, type ScreenSpec } from './types';

export const moderationScreens: ScreenSpec[] = [
  { name: 'queue', user: 'manager', route: ['Reports'], states: LIST_STATES },
  {
    name: 'hidden',
    user: 'manager',
    route: ['Reports'],
    interact: (phone, pickText) =>
      phone.pressButton(pickText({ en: 'Hidden', ko: '숨김' })),
  },
  {
    name: 'report-reasons',
    user: 'tenant',
    route: ['Tabs', { screen: 'Board' }],
    interact: async (phone, pickText) => {
      await phone
        .getByRole(
          'button',
          pickText({ en: 'Post actions', ko: '게시글 메뉴' }),
        )
        .first()
        .click();
      await phone.pressButton(pickText({ en: 'Report', ko: '신고' }));
      await phone.waitForText(pickText({ en: 'Something else', ko: '기타' }));
    },
  },
];
