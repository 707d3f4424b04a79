import type { PushPayload } from '../src/shared/services';
import {
  addMember,
  approveMembership,
  createBuilding,
  defineFeature,
  loadFeatureFile,
  openPhone,
  TEST_PASSWORD,
  waitUntil,
  type Building,
  type Phone,
} from './support';

const NOTICE_BODY = 'Water is off on floors 3 to 9 until noon.';

function publishUrgentNotice({ manager, buildingId }: Building, title: string) {
  return manager.api.post('/buildings/{buildingId}/notices', {
    path: { buildingId },
    body: { title, body: NOTICE_BODY, type: 'urgent', status: 'published' },
  });
}

function waitForPush(phone: Phone, timeoutMs?: number): Promise<PushPayload> {
  return waitUntil(
    async () => (await phone.getDeviceState()).notifications[0],
    timeoutMs,
  );
}

async function waitForNoticeDetail(phone: Phone): Promise<void> {
  await phone.getByRole('button', 'Back').waitFor();
  await phone.waitForText(NOTICE_BODY);
}

defineFeature(loadFeatureFile('push'), scenario => {
  let phone: Phone;
  let push: PushPayload;

  scenario('Urgent push', ({ given, when, then, and }) => {
    let building: Building;
    let noticeId: string;

    given('a tenant has push allowed', async () => {
      building = await createBuilding();
      phone = await openPhone(await addMember(building, { name: 'Sora Lee' }), {
        device: { pushPermission: 'granted' },
      });
    });
    when('the manager publishes an urgent notice', async () => {
      noticeId = (await publishUrgentNotice(building, 'Burst pipe')).id;
    });
    then('a push arrives within 30 s', async () => {
      push = await waitForPush(phone, 30_000);
      expect(push).toEqual({
        id: noticeId,
        type: 'notice',
        title: 'Burst pipe',
      });
    });
    and('tapping it opens the notice detail', async () => {
      await phone.updateDevice({ openedNotification: push });
      await waitForNoticeDetail(phone);
    });
  });

  scenario(
    'A push for another building, tapped while the app is closed',
    ({ given, when, then, and }) => {
      let secondBuilding: Building;

      given('a tenant of two buildings has the first one open', async () => {
        const tenant = await addMember(await createBuilding(), {
          name: 'Sora Lee',
        });
        secondBuilding = await createBuilding({
          name: 'Pangyo Innovation Tower',
        });
        const { memberships } = await tenant.api.post('/me/memberships', {
          body: { joinCode: secondBuilding.joinCode },
        });
        await approveMembership(secondBuilding, memberships[1]!.id);
        phone = await openPhone(tenant);
      });
      and('a push has arrived from the second building', async () => {
        await publishUrgentNotice(secondBuilding, 'Burst pipe');
        push = await waitForPush(phone);
      });
      when('they tap it while the app is closed', () =>
        phone.launch({ openedNotification: push }),
      );
      then("the app starts on that building's notice", () =>
        waitForNoticeDetail(phone),
      );
    },
  );

  scenario('Two people share a phone', ({ given, when, then }) => {
    let firstBuilding: Building;
    let secondBuilding: Building;

    given(
      'one member signs out and a member of another building signs in',
      async () => {
        [firstBuilding, secondBuilding] = [
          await createBuilding(),
          await createBuilding(),
        ];
        const secondMember = await addMember(secondBuilding, {
          name: 'Daniel Choi',
        });
        phone = await openPhone(
          await addMember(firstBuilding, { name: 'Sora Lee' }),
        );
        await phone.navigate('Settings');
        await phone.pressButton('Sign out');
        await phone.fillField('Email', secondMember.email);
        await phone.fillField('Password', TEST_PASSWORD);
        await phone.pressButton('Sign in');
        await phone.waitForText('More');
      },
    );
    when('both buildings publish an urgent notice', async () => {
      await publishUrgentNotice(firstBuilding, 'For the first member');
      await publishUrgentNotice(secondBuilding, 'For the second member');
    });
    then("only the second member's push arrives", async () => {
      await waitForPush(phone);
      expect((await phone.getDeviceState()).notifications).toMatchObject([
        { title: 'For the second member' },
      ]);
    });
  });
});
