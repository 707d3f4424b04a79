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

defineFeature(loadFeatureFile('notices'), scenario => {
  let building: Building;
  let tenant: Person;
  let managerPhone: Phone;
  let tenantPhone: Phone;

  async function createBuildingWithTenant() {
    building = await createBuilding();
    tenant = await addMember(building, { name: 'Sora Lee' });
  }

  async function openNotices(person: Person): Promise<Phone> {
    const phone = await openPhone(person);
    await phone.navigate('Tabs', { screen: 'Notices' });
    return phone;
  }

  async function openBothPhones() {
    managerPhone = await openNotices(building.manager);
    tenantPhone = await openNotices(tenant);
  }

  function publishNotice(title: string, pinned = false) {
    return building.manager.api.post('/buildings/{buildingId}/notices', {
      path: { buildingId: building.buildingId },
      body: {
        title,
        pinned,
        body: 'Details follow.',
        type: 'general',
        status: 'published',
      },
    });
  }

  scenario('Empty app', ({ given, when, then, and }) => {
    given(
      'a new building with a manager and a tenant',
      createBuildingWithTenant,
    );
    when('both open Notices', openBothPhones);
    then('both see the empty state', async () => {
      await managerPhone.waitForText('No notices yet');
      await tenantPhone.waitForText('No notices yet');
    });
    and('"New notice" is visible only to the manager', async () => {
      expect(await managerPhone.getByRole('button', 'New notice').count()).toBe(
        1,
      );
      expect(await tenantPhone.getByRole('button', 'New notice').count()).toBe(
        0,
      );
    });
  });

  scenario('Pinned notices', ({ given, when, then, and }) => {
    given('3 pinned notices and an unpinned one exist', async () => {
      building = await createBuilding();
      for (const title of ['Rule 1', 'Rule 2', 'Rule 3']) {
        await publishNotice(title, true);
      }
      await publishNotice('Rule 4');
    });
    when('the manager pins the fourth', async () => {
      managerPhone = await openNotices(building.manager);
      await managerPhone.pressButton(/^Rule 4/);
      await managerPhone.pressButton('More actions');
      await managerPhone.pressButton('Pin to top');
    });
    then('the pin is refused with a message', () =>
      managerPhone.waitForText(
        'Only 3 notices can be pinned. Unpin one first.',
      ),
    );
    and('the list order is unchanged', async () => {
      const phone = await openNotices(building.manager);
      const titles = phone.getByText(/^Rule \d$/);
      await titles.nth(3).waitFor();
      expect(await titles.allTextContents()).toEqual([
        'Rule 3',
        'Rule 2',
        'Rule 1',
        'Rule 4',
      ]);
    });
  });

  scenario('Live notice', ({ given, when, then, and }) => {
    given(
      'a new building with a manager and a tenant',
      createBuildingWithTenant,
    );
    when('both open Notices', openBothPhones);
    and('the manager publishes a notice', async () => {
      // The first notice proves that the tenant's socket is connected.
      await publishNotice('Welcome');
      await tenantPhone.waitForText('Welcome');
      await publishNotice('Lobby repainting');
    });
    then("it appears on the tenant's open screen", () =>
      tenantPhone.waitForText('Lobby repainting'),
    );
  });

  scenario('Notice with a photo', ({ given, when, then, and }) => {
    given(
      'a new building with a manager and a tenant',
      createBuildingWithTenant,
    );
    when('both open Notices', openBothPhones);
    and(
      'the manager publishes a notice with a photo through the form',
      async () => {
        await managerPhone.updateDevice({
          imagePickerResult: {
            status: 'picked',
            images: [await drawScene('pipes')],
          },
        });
        await managerPhone.waitForText('No notices yet');
        await managerPhone.pressButton('New notice');
        await managerPhone.fillField('Title', 'Valve replacement');
        await managerPhone.fillField('Details', 'The main valve is leaking.');
        await managerPhone.pressButton('Add photo');
        await managerPhone.getByRole('button', 'Remove photo 1').waitFor();
        await managerPhone.pressButton('Publish');
      },
    );
    then('the tenant opens the notice and its photo in full size', async () => {
      await tenantPhone.pressButton(/^Valve replacement/);
      const [response] = await Promise.all([
        tenantPhone.page.waitForResponse(/size=full/),
        tenantPhone.pressButton('Photo 1 of 1'),
      ]);
      expect(response.headers()['content-type']).toBe('image/jpeg');
    });
    and('the manager sees that the tenant has read it', async () => {
      await managerPhone.pressButton(/^Valve replacement/);
      await managerPhone.waitForText('Seen by 1 of 1');
    });
  });
});
