import { getInstant } from '../dev/seed/context';
import {
  addMember,
  createBuilding,
  defineFeature,
  loadFeatureFile,
  openPhone,
  type Person,
  type Phone,
} from './support';

const NOTICE_TITLE = 'Water maintenance';
const NOTICE_BODY =
  'The supply will be suspended while the tanks are cleaned. Please store what you need in advance.';

defineFeature(loadFeatureFile('assistant'), test => {
  test('Assistant answer', ({ given, when, then, and }) => {
    const eventStart = getInstant(7, '08:00');
    let tenant: Person;
    let phone: Phone;

    given(
      'a notice about water maintenance on a given date is published',
      async () => {
        const building = await createBuilding();
        tenant = await addMember(building, { name: 'Ara' });
        await building.manager.api.post('/buildings/{buildingId}/notices', {
          path: { buildingId: building.buildingId },
          body: {
            title: NOTICE_TITLE,
            body: NOTICE_BODY,
            type: 'maintenance',
            status: 'published',
            eventStart,
          },
        });
      },
    );
    when(/^a tenant asks "(.+)"$/, async (question: string) => {
      phone = await openPhone(tenant);
      await phone.navigate('Assistant');
      await phone.fillField('Ask about your building', question);
      await phone.pressButton('Ask');
    });
    then('the answer states the date', async () => {
      const date = new Date(eventStart).toLocaleDateString('en-US', {
        timeZone: 'Asia/Seoul',
        weekday: 'long',
        month: 'long',
        day: 'numeric',
      });
      await phone.getByText(new RegExp(`^${date}.* at 8:00 AM`)).waitFor();
    });
    and('the answer cites the notice, which its chip opens', async () => {
      await phone.pressButton(`Notice: ${NOTICE_TITLE}`);
      await phone.waitForText(NOTICE_BODY);
    });
  });
});
