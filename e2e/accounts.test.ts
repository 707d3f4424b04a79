import {
  addMember,
  approveMembership,
  createBuilding,
  createUniqueEmail,
  defineFeature,
  loadFeatureFile,
  openPhone,
  signIn,
  TEST_PASSWORD,
  waitForMail,
  waitUntil,
  type Building,
  type Person,
  type Phone,
} from './support';

defineFeature(loadFeatureFile('accounts'), scenario => {
  let building: Building;
  let member: Person;
  let phone: Phone;

  async function openMemberPhone() {
    building = await createBuilding();
    member = await addMember(building, { name: 'Sora Lee' });
    phone = await openPhone(member);
  }

  scenario('Sign-up and approval', ({ given, when, then }) => {
    const email = createUniqueEmail();

    given('a new building with one manager', async () => {
      building = await createBuilding();
    });
    when("a person signs up with the building's join code", async () => {
      phone = await openPhone(null);
      await phone.pressButton('Create an account');
      await phone.fillField('Name', 'Yuna Seo');
      await phone.fillField('Email', email);
      await phone.fillField('Password', TEST_PASSWORD);
      await phone.fillField('Building join code', building.joinCode);
      await phone.pressButton('Sign up');
    });
    then('they see that they are waiting for approval', () =>
      phone.waitForText('Waiting for approval'),
    );
    when('the manager approves them', async () => {
      const applicant = await signIn(building.backend, email);
      await approveMembership(building, applicant.membershipId);
    });
    then('their open app enters the building', () => phone.waitForText('More'));
  });

  scenario('Biometric fallback', ({ given, when, then, and }) => {
    given('a member has enabled biometric unlock', async () => {
      await openMemberPhone();
      await phone.navigate('Settings');
      await phone.getByRole('switch', 'Biometric unlock').click();
      await waitUntil(
        async () => (await phone.getDeviceState()).protectedToken,
      );
    });
    when('recognition fails 3 times at the next launch', async () => {
      await phone.updateDevice({
        biometricResults: ['failed', 'failed', 'failed'],
      });
      await phone.launch();
      await phone.waitForText(/2 tries left/);
      await phone.pressButton('Unlock with biometrics');
      await phone.waitForText(/1 try left/);
      await phone.pressButton('Unlock with biometrics');
    });
    then('the password form is shown', () =>
      phone.getByRole('textbox', 'Password').waitFor(),
    );
    and('their password signs them in', async () => {
      await phone.fillField('Password', TEST_PASSWORD);
      await phone.pressButton('Sign in');
      await phone.waitForText('More');
    });
  });

  scenario('Forgotten password', ({ given, when, then, and }) => {
    const codePattern = /\d{8}/;
    let otherPhone: Phone;

    given('a member is signed in on one phone', openMemberPhone);
    when(
      'they set a new password on another phone with the emailed code',
      async () => {
        otherPhone = await openPhone(null);
        await otherPhone.fillField('Email', member.email);
        await otherPhone.pressButton('Forgot password?');
        await otherPhone.pressButton('Send code');
        const mail = await waitForMail(member.email, codePattern);
        await otherPhone.fillField(
          'Reset code',
          String(mail.text.match(codePattern)),
        );
        await otherPhone.fillField('New password', 'a-new-password');
        await otherPhone.pressButton('Save and sign in');
      },
    );
    then('the other phone enters the building', () =>
      otherPhone.waitForText('More'),
    );
    and('the first phone is signed out', () =>
      phone.waitForText(/You were signed out/),
    );
  });

  scenario('Account deletion', ({ given, when, then, and }) => {
    given('a member is signed in on one phone', openMemberPhone);
    when('they delete their account', async () => {
      await phone.navigate('Settings');
      await phone.pressButton('Delete account');
      await phone.fillField('Password', TEST_PASSWORD);
      await phone.pressButton('Delete my account');
      await phone.getByText('Delete').click();
    });
    then(
      'the phone shows Sign-in and holds nothing of the account',
      async () => {
        await phone.getByRole('button', 'Sign in').waitFor();
        const storedText = await phone.page.evaluate(() =>
          JSON.stringify(localStorage),
        );
        for (const identifier of [
          member.token,
          member.userId,
          member.email,
          building.buildingId,
        ]) {
          expect(storedText).not.toContain(identifier);
        }
      },
    );
    and('their password no longer signs them in', async () => {
      await expect(
        signIn(building.backend, member.email),
      ).rejects.toMatchObject({ status: 401 });
    });
  });
});
