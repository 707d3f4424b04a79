import { DETAIL_STATES, type ScreenSpec } from './types';

export const assistantScreens: ScreenSpec[] = [
  { name: 'welcome', user: 'tenant2', route: ['Assistant'] },
  {
    name: 'history',
    user: 'tenant',
    route: ['Assistant'],
    states: DETAIL_STATES,
  },
  { name: 'calendar-answer', user: 'owner', route: ['Assistant'] },
  {
    name: 'ask-offline',
    user: 'tenant',
    route: ['Assistant'],
    async interact(phone, pickText) {
      await phone.waitForText('How much is visitor parking?');
      await phone.setOnline(false);
      await phone.pressButton(
        pickText({ en: "What's on this week?", ko: '이번 주 일정 알려 줘' }),
      );
    },
  },
  {
    name: 'limit-reached',
    user: 'tenant3',
    async route({ person: { api }, buildingId }) {
      const { quota } = await api.get(
        '/buildings/{buildingId}/assistant-turns',
        { path: { buildingId } },
      );
      for (let count = quota.remaining; count > 0; count--) {
        const question =
          count % 2 ? 'Is there a swimming pool?' : 'Where can I print flyers?';
        await api.post('/assistant', { body: { buildingId, question } });
      }
      return ['Assistant'];
    },
  },
];
