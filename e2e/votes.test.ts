import { drawPoster } from '../dev/seed/pictures';
import type { Schemas } from '../src/shared/api/types';
import {
  addOwner,
  createBuilding,
  defineFeature,
  loadFeatureFile,
  openPhone,
  waitForMail,
  type Building,
  type Person,
  type Phone,
} from './support';

const TITLE = 'Repaint the lobby';
const DAY_MS = 24 * 3_600_000;

defineFeature(loadFeatureFile('votes'), scenario => {
  let building: Building;
  let ownerA: Person;
  let ownerB: Person;
  let phone: Phone;

  async function createOwners() {
    building = await createBuilding();
    ownerA = await addOwner(
      building,
      { name: 'Minjun Kim' },
      { number: '101', floor: 1, exclusiveArea: 100 },
    );
    ownerB = await addOwner(
      building,
      { name: 'Seoyeon Park' },
      { number: '102', floor: 1, exclusiveArea: 50 },
    );
  }

  async function createOpenVote(
    overrides: Partial<Schemas['VoteRequest']> = {},
  ) {
    await createOwners();
    await building.manager.api.post('/buildings/{buildingId}/votes', {
      path: { buildingId: building.buildingId },
      body: {
        title: TITLE,
        options: [{ label: 'Yes' }, { label: 'No' }],
        deadline: new Date(Date.now() + DAY_MS).toISOString(),
        status: 'open',
        ...overrides,
      },
    });
  }

  async function showVote(targetPhone: Phone): Promise<Phone> {
    await targetPhone.navigate('Votes');
    await targetPhone.getByText(TITLE).click();
    await targetPhone.waitForText('How it’s decided');
    return targetPhone;
  }

  async function castBallot(owner: Person, option: string): Promise<Phone> {
    const ownerPhone = await showVote(await openPhone(owner));
    await ownerPhone.getByRole('radio', option).click();
    await ownerPhone.pressButton('Cast ballot');
    await ownerPhone.pressButton('Confirm vote');
    await ownerPhone.waitForText('Your ballot');
    return ownerPhone;
  }

  async function closeVote() {
    await phone.getByText('Close vote now').click();
    await phone.pressButton('Close vote');
  }

  scenario('Area-weighted result', ({ given, and, when, then }) => {
    let phoneOfB: Phone;

    given('units of 100 m² owned by A and 50 m² owned by B', createOwners);
    and('the manager opens a vote on Yes or No', async () => {
      phone = await openPhone(building.manager);
      await phone.navigate('Votes');
      await phone.pressButton('New vote');
      await phone.fillField('Title', TITLE);
      await phone.fillField('Option 1', 'Yes');
      await phone.fillField('Option 2', 'No');
      await phone.pressButton('Open vote');
      await phone.pressButton('Open now');
      await phone.waitForText('Close vote now');
    });
    when('A votes Yes and B votes No', async () => {
      await castBallot(ownerA, 'Yes');
      phoneOfB = await castBallot(ownerB, 'No');
    });
    and('the manager closes the vote', closeVote);
    then('Yes has 66.7% and participation is 100%', async () => {
      await phoneOfB.waitForText('Adopted: Yes');
      await phoneOfB.waitForText('66.7%');
      await phoneOfB.waitForText('100.0%');
      expect(
        await phoneOfB
          .getByRole('progressbar', 'Yes')
          .getAttribute('aria-valuenow'),
      ).toMatch(/^(66\.7|67)$/);
    });
  });

  scenario('Duplicate ballot', ({ given, when, then }) => {
    given('an owner has already voted', async () => {
      await createOpenVote();
      phone = await castBallot(ownerA, 'No');
    });
    when('they reopen the vote', async () => {
      await phone.launch();
      await showVote(phone);
    });
    then(
      'their choice is shown read-only, and the cast button is absent',
      async () => {
        const choice = phone.getByRole('radio', /^No/);
        await choice.waitFor();
        expect(await choice.isChecked()).toBe(true);
        expect(await choice.isDisabled()).toBe(true);
        expect(await phone.getByRole('button', 'Cast ballot').count()).toBe(0);
      },
    );
  });

  scenario('Live tally', ({ given, when, then }) => {
    given('a member is looking at a vote with live results', async () => {
      await createOpenVote({ showLiveTally: true });
      phone = await showVote(await openPhone(ownerA));
    });
    when('another owner votes', () => castBallot(ownerB, 'No'));
    then('the tally changes without a refresh', () =>
      phone.waitForText('100.0%'),
    );
  });

  scenario(
    'Resolution with a paper ballot and a report',
    ({ given, when, and, then }) => {
      given('an open resolution in which B has voted For', async () => {
        await createOpenVote({ kind: 'resolution', rule: 'bylaws' });
        await castBallot(ownerB, 'For');
      });
      when(
        "the manager records A's paper ballot For, with a photo",
        async () => {
          const images = [await drawPoster('file-check', 215)];
          phone = await showVote(
            await openPhone(building.manager, {
              device: { imagePickerResult: { status: 'picked', images } },
            }),
          );
          await phone.getByText('Who has voted').click();
          await phone.getByText(ownerA.name).click();
          await phone.getByText('Choose one').click();
          await phone.getByText('For').click();
          await phone.pressButton(/^Add photo/);
          await phone.getByRole('button', /^Remove photo/).waitFor();
          await phone.pressButton('Record ballot');
          await phone.pressButton('Record');
          await phone.waitForText('Everyone has voted');
          await phone.pressButton('Back');
        },
      );
      and('the manager closes the vote', closeVote);
      then('the resolution is adopted', () =>
        phone.waitForText('Adopted: For'),
      );
      and('the manager can have the report emailed', async () => {
        await phone.getByText('Email me the report').click();
        expect(
          (await waitForMail(building.manager.email, /result\.html/)).subject,
        ).toContain(TITLE);
      });
    },
  );
});
