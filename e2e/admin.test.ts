import { createRegisterFile } from '../dev/fakes/registerFile';
import { APP_STORAGE_PREFIX } from '../dev/preview/protocol';
import {
  addMember,
  createBuilding,
  createUniqueEmail,
  defineFeature,
  loadFeatureFile,
  openPhone,
  TEST_PASSWORD,
  waitUntil,
  type Building,
  type Person,
  type Phone,
} from './support';

const WEEK_MS = 7 * 24 * 3_600_000;
const NOTICE_TITLE = 'Elevator inspection';

const REGISTER_FILE = createRegisterFile([
  '가람지식산업센터 구분소유자 명부',
  '층,호실,전용면적(㎡),분양면적(㎡),소유자,지분',
  '지1층,B101,100,200,김민수,단독',
  '1층,제101호,45.2,90.4,김민수,2분의 1',
  ',,,,이서연,2분의 1',
  '합계,,145.2',
]);

defineFeature(loadFeatureFile('admin'), scenario => {
  let building: Building;
  let managerPhone: Phone;
  let memberPhone: Phone;

  scenario(
    'From a new building to an owner with voting power',
    ({ given, when, then, and }) => {
      given('an operator has created a building', async () => {
        building = await createBuilding();
      });
      when(
        'the manager imports a register in which 김민수 owns 100 m² and half of 45.2 m²',
        async () => {
          managerPhone = await openPhone(building.manager, {
            device: {
              documentPickerResult: { status: 'picked', file: REGISTER_FILE },
            },
          });
          await managerPhone.navigate('Admin');
          await managerPhone.pressButton('Import register');
          await managerPhone.pressButton('Choose file');
          await managerPhone.pressButton('Import');
          await managerPhone.waitForText('2 units');
        },
      );
      and('김민수 signs up with the join code', async () => {
        memberPhone = await openPhone(null);
        await memberPhone.pressButton('Create an account');
        await memberPhone.fillField('Name', '김민수');
        await memberPhone.fillField('Email', createUniqueEmail());
        await memberPhone.fillField('Password', TEST_PASSWORD);
        await memberPhone.fillField('Building join code', building.joinCode);
        await memberPhone.pressButton('Sign up');
        await memberPhone.waitForText('Waiting for approval');
      });
      and(
        "the manager links both of that owner's records and approves the request",
        async () => {
          await managerPhone.pressButton(/^Pending members/);
          await managerPhone.pressButton(/^김민수/);
          await managerPhone.pressButton('Link to an owner record');
          await managerPhone.getByRole('checkbox', /Unit B101/).click();
          await managerPhone.getByRole('checkbox', /Unit 101/).click();
          await managerPhone.pressButton('Link (2)');
          await managerPhone.pressButton('Approve');
          await managerPhone.waitForText('Nobody is waiting');
        },
      );
      then('김민수 is an owner with a voting power of 122.6 m²', async () => {
        await memberPhone.getByText('More').click();
        await memberPhone.pressButton(/^My units/);
        await memberPhone.waitForText('122.6 m²');
      });
      and('a vote that opens gives them the same voting power', async () => {
        const vote = await building.manager.api.post(
          '/buildings/{buildingId}/votes',
          {
            path: { buildingId: building.buildingId },
            body: {
              title: 'Repaint the lobby',
              description: '',
              options: [{ label: 'Yes' }, { label: 'No' }],
              deadline: new Date(Date.now() + WEEK_MS).toISOString(),
              thresholdPct: 50,
              showLiveTally: false,
              status: 'open',
            },
          },
        );
        await memberPhone.navigate('VoteDetail', { voteId: vote.id });
        await memberPhone.waitForText('Repaint the lobby');
        await memberPhone.waitForText('122.6 m²');
      });
    },
  );

  scenario('Removal ends access at once', ({ given, when, then, and }) => {
    let member: Person;

    async function isNoticeStored() {
      const { origins } = await memberPhone.page.context().storageState();
      // The other entries are the fake device's, whose notification tray also holds the title.
      return origins
        .flatMap(origin => origin.localStorage)
        .some(
          ({ name, value }) =>
            name.startsWith(APP_STORAGE_PREFIX) && value.includes(NOTICE_TITLE),
        );
    }

    given('a member has a notice on their open phone', async () => {
      building = await createBuilding();
      member = await addMember(building, { name: 'Sora Lee' });
      await building.manager.api.post('/buildings/{buildingId}/notices', {
        path: { buildingId: building.buildingId },
        body: {
          title: NOTICE_TITLE,
          body: 'Car 2 stops on Friday.',
          type: 'general',
          status: 'published',
        },
      });
      memberPhone = await openPhone(member);
      await memberPhone.navigate('Tabs', { screen: 'Notices' });
      await memberPhone.waitForText(NOTICE_TITLE);
      await waitUntil(isNoticeStored);
    });
    when('the manager removes them', async () => {
      managerPhone = await openPhone(building.manager);
      await managerPhone.navigate('AdminMembers');
      await managerPhone.pressButton(/Sora Lee/);
      await managerPhone.pressButton('Remove from building');
      await managerPhone.pressButton('Remove');
    });
    then('their phone leaves the building', () =>
      memberPhone.getByText(NOTICE_TITLE).waitFor({ state: 'detached' }),
    );
    and('their phone no longer stores the notice', () =>
      waitUntil(async () => !(await isNoticeStored())),
    );
    and('the server refuses their requests', () =>
      expect(
        member.api.get('/buildings/{buildingId}/notices', {
          path: { buildingId: building.buildingId },
        }),
      ).rejects.toMatchObject({ status: 403 }),
    );
  });
});
