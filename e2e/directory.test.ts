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

const LISTING_PATH = '/buildings/{buildingId}/listings/{id}';

function createCompany(
  { buildingId, manager }: Building,
  name: string,
  industry: string,
  floor: number,
) {
  return manager.api.post('/buildings/{buildingId}/companies', {
    path: { buildingId },
    body: { name, industry, floor },
  });
}

async function addCompanyMember(
  building: Building,
  name: string,
  companyName: string,
): Promise<Person> {
  const company = await createCompany(building, companyName, 'Printing', 2);
  const member = await addMember(building, { name });
  await building.manager.api.patch('/buildings/{buildingId}/memberships/{id}', {
    path: { buildingId: building.buildingId, id: member.membershipId },
    body: { companyId: company.id },
  });
  return member;
}

defineFeature(loadFeatureFile('directory'), scenario => {
  let building: Building;
  let phone: Phone;

  scenario('Directory filter', ({ given, when, then }) => {
    given('companies exist on floors 3 and 5', async () => {
      building = await createBuilding();
      await createCompany(building, 'Byte Lab', 'Software', 3);
      await createCompany(building, 'Bluewave', 'Software', 5);
      await createCompany(building, 'Paperplane', 'Design', 5);
    });
    when('a member filters to floor 5 and an industry', async () => {
      phone = await openPhone(await addMember(building, { name: 'Sora Lee' }));
      await phone.navigate('Directory');
      await phone.waitForText('3 companies');
      await phone.pressButton('Floor');
      await phone.pressButton('5F');
      await phone.waitForText('2 companies');
      await phone.pressButton('Industry');
      await phone.pressButton('Software');
    });
    then('only matching companies are listed', async () => {
      await phone.waitForText('1 company');
      await phone.waitForText('Bluewave');
      expect(await phone.getByText(/Byte Lab|Paperplane/).count()).toBe(0);
    });
  });

  scenario('Marketplace ownership', ({ given, when, then, and }) => {
    let member: Person;
    let path: { buildingId: string; id: string };

    given('a member of company X, and a listing of company Y', async () => {
      building = await createBuilding();
      const { buildingId } = building;
      member = await addCompanyMember(building, 'Sora Lee', 'Company X');
      const seller = await addCompanyMember(building, 'Subin Lim', 'Company Y');
      const { id } = await seller.api.post('/buildings/{buildingId}/listings', {
        path: { buildingId },
        body: {
          title: 'Business cards',
          description: 'Ready the same day.',
          category: 'printing',
        },
      });
      path = { buildingId, id };
    });
    when("the member opens company Y's listing", async () => {
      phone = await openPhone(member);
      await phone.navigate('Marketplace');
      await phone.pressButton(/Business cards/);
      await phone.waitForText('Message this company');
    });
    then('no edit control is shown', async () => {
      expect(await phone.getByText(/Edit/).count()).toBe(0);
      await phone.pressButton('More actions');
      await phone.waitForText('Report');
      expect(await phone.getByText(/Edit|Delete/).count()).toBe(0);
    });
    and('a direct request is refused', async () => {
      const edit = member.api.patch(LISTING_PATH, {
        path,
        body: { title: 'Taken' },
      });
      await expect(edit).rejects.toMatchObject({ status: 403 });
      expect((await member.api.get(LISTING_PATH, { path })).title).toBe(
        'Business cards',
      );
    });
  });
});
