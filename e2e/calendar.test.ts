import { randomUUID } from 'node:crypto';
import {
  addMember,
  addOwner,
  createBuilding,
  defineFeature,
  loadFeatureFile,
  openPhone,
  waitUntil,
  type Person,
  type Phone,
} from './support';

const EVENTS_PATH = '/buildings/{buildingId}/calendar-events';

function openCalendar(phone: Phone, date: string): Promise<void> {
  return phone.navigate('Tabs', { screen: 'Calendar', params: { date } });
}

defineFeature(loadFeatureFile('calendar'), test => {
  let member: Person;
  let phone: Phone;

  test('Deadline on calendar (acceptance check 6)', ({
    given,
    when,
    then,
    and,
  }) => {
    const year = new Date().getFullYear() + 1;

    given('a vote opens with a deadline', async () => {
      const building = await createBuilding();
      member = await addOwner(
        building,
        { name: 'Minjun Kim' },
        { number: '301', floor: 3, exclusiveArea: 100 },
      );
      await building.manager.api.post('/buildings/{buildingId}/votes', {
        path: { buildingId: building.buildingId },
        body: {
          title: 'Repaint the lobby',
          description: 'The work takes one week.',
          options: [{ label: 'Yes' }, { label: 'No' }],
          deadline: `${year}-03-15T18:00:00+09:00`,
          thresholdPct: 50,
          showLiveTally: false,
          status: 'open',
        },
      });
    });
    when('an owner opens the Calendar on that date', async () => {
      phone = await openPhone(member);
      await openCalendar(phone, `${year}-03-01`);
      await phone.pressButton(/March 15/);
    });
    then('a vote-deadline item is shown', () =>
      phone.waitForText('6:00 PM · Vote deadline'),
    );
    and('tapping it opens the vote', async () => {
      await phone.pressButton(/Repaint the lobby.*Vote deadline/);
      await phone.waitForText('The work takes one week.');
    });
  });

  test('An all-day event keeps its date on a phone in Los Angeles', ({
    given,
    when,
    then,
  }) => {
    given('a building in Seoul has an all-day event on 1 March', async () => {
      const building = await createBuilding();
      member = await addMember(building, { name: 'Sora Lee' });
      await building.manager.api.post(EVENTS_PATH, {
        path: { buildingId: building.buildingId },
        body: {
          id: randomUUID(),
          source: 'building',
          title: 'Public holiday',
          allDay: true,
          start: '2030-03-01',
          end: '2030-03-01',
        },
      });
    });
    when('a member in Los Angeles opens March', async () => {
      phone = await openPhone(member, { timezoneId: 'America/Los_Angeles' });
      await openCalendar(phone, '2030-03-01');
      await phone.waitForText('Public holiday');
    });
    then('only 1 March has an item', async () => {
      expect(
        await phone.getByRole('button', /1 item$/).getAttribute('aria-label'),
      ).toBe('Friday, March 1, 1 item');
    });
  });

  test('A personal event added offline reaches the server', ({
    given,
    when,
    then,
    and,
  }) => {
    const date = '2030-03-05';

    given("a member's phone is offline", async () => {
      member = await addMember(await createBuilding(), { name: 'Sora Lee' });
      phone = await openPhone(member);
      await phone.setOnline(false);
    });
    when('they add a personal event', async () => {
      await openCalendar(phone, date);
      await phone.pressButton('New event');
      await phone.fillField('Title', 'Dentist');
      await phone.pressButton('Save');
    });
    then('the calendar shows it', () =>
      phone.waitForText('9:00 AM – 10:00 AM · Personal'),
    );
    and('the server has it after reconnecting', async () => {
      await phone.setOnline(true);
      const event = await waitUntil(async () => {
        const { items } = await member.api.get(EVENTS_PATH, {
          path: { buildingId: member.buildingId },
          query: { from: date, to: date },
        });
        return items[0];
      });
      expect(event).toMatchObject({
        title: 'Dentist',
        start: '2030-03-05T00:00:00Z',
      });
    });
  });

  test('Swiping changes the month', ({ given, when, then }) => {
    given('a member is viewing March', async () => {
      phone = await openPhone((await createBuilding()).manager);
      await openCalendar(phone, '2030-03-01');
    });
    when('they swipe the grid to the left', async () => {
      await phone.getByRole('button', 'Friday, March 15').hover();
      await phone.page.mouse.down();
      const destination = await phone
        .getByRole('button', 'Monday, March 11')
        .boundingBox();
      await phone.page.mouse.move(
        destination?.x ?? 0,
        (destination?.y ?? 0) + 24,
        { steps: 10 },
      );
      await phone.page.mouse.up();
    });
    then('April is shown', () => phone.waitForText('April 2030'));
  });
});
