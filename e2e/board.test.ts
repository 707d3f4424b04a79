import { randomUUID } from 'node:crypto';
import { drawScene } from '../dev/seed/pictures';
import {
  addMember,
  createBuilding,
  defineFeature,
  loadFeatureFile,
  openPhone,
  type Building,
  type Person,
  type Phone,
} from './support';

async function openBoard(person: Person): Promise<Phone> {
  const phone = await openPhone(person);
  await phone.navigate('Tabs', { screen: 'Board' });
  await phone.waitForText('No posts yet');
  return phone;
}

defineFeature(loadFeatureFile('board'), scenario => {
  let building: Building;
  let ara: Person;
  let araPhone: Phone;
  let bomPhone: Phone;

  async function openBothBoards() {
    building = await createBuilding();
    ara = await addMember(building, { name: 'Ara' });
    araPhone = await openBoard(ara);
    bomPhone = await openBoard(await addMember(building, { name: 'Bom' }));
  }

  scenario(
    'Offline post with a photo and a comment',
    ({ given, when, then, and }) => {
      given('Ara and Bom have the board open', openBothBoards);
      when(
        'Ara posts with a photo and comments on that post in airplane mode',
        async () => {
          await araPhone.updateDevice({
            imagePickerResult: {
              status: 'picked',
              images: [await drawScene('parking')],
            },
          });
          await araPhone.setOnline(false);
          await araPhone.pressButton('New post');
          await araPhone.fillField('Your post', 'Lights are on in bay 12');
          await araPhone.pressButton('Add photo');
          await araPhone.getByRole('button', /Remove photo/).waitFor();
          await araPhone.pressButton('Post');
          await araPhone.waitForText('Waiting to send');
          await araPhone.pressButton('Lights are on in bay 12');
          await araPhone.fillField('Write a comment', 'A white van');
          await araPhone.pressButton('Send');
          await araPhone.waitForText('A white van');
        },
      );
      and('Ara reconnects', () => araPhone.setOnline(true));
      then('Bom sees the post with its photo and its comment', async () => {
        await bomPhone.getByRole('button', 'Photo 1 of 1').waitFor();
        await bomPhone.pressButton('1 comment');
        await bomPhone.waitForText('A white van');
      });
    },
  );

  scenario('Reported post', ({ given, when, then, and }) => {
    given("Ara and Bom see Ara's post", async () => {
      await openBothBoards();
      await ara.api.post('/buildings/{buildingId}/posts', {
        path: { buildingId: building.buildingId },
        body: { id: randomUUID(), body: 'Cheap loans, call now' },
      });
      await araPhone.waitForText('Cheap loans, call now');
      await bomPhone.waitForText('Cheap loans, call now');
    });
    when('Bom reports it', async () => {
      await bomPhone.pressButton('Post actions');
      await bomPhone.pressButton('Report');
      await bomPhone.pressButton('Spam or advertising');
      await bomPhone.waitForText('Reported to the management office');
    });
    and('a manager hides it from the report queue', async () => {
      const managerPhone = await openPhone(building.manager);
      await managerPhone.navigate('Reports');
      await managerPhone.pressButton('Hide');
      await managerPhone.waitForText('Hide this from members?');
      await managerPhone.pressButton('Hide');
      await managerPhone.waitForText('Nothing to review');
    });
    then("the post leaves Bom's feed", () =>
      bomPhone.waitForText('No posts yet'),
    );
    and('Ara sees that it was hidden', () =>
      araPhone.waitForText('Hidden by the management office'),
    );
  });
});
