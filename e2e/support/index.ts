// The API of an e2e test. Importing it registers the hooks that start and stop the browser.
import { loadFeature } from 'jest-cucumber';
import fs from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import type { Mail } from '../../dev/harness/mailServer';
import { OUTPUT_DIRECTORY } from '../../dev/harness/paths';
import {
  createBuilding as createBuildingOnBackend,
  type Building,
  type Person,
} from '../../dev/harness/people';
import { launchBrowser } from './browser';
import { getEnvironment } from './environment';
import { Phone, type PhoneOptions } from './Phone';
import { waitUntil } from './waitUntil';

export { defineFeature } from 'jest-cucumber';
export {
  addMember,
  addOwner,
  approveMembership,
  createUniqueEmail,
  signIn,
  signUp,
  TEST_PASSWORD,
} from '../../dev/harness/people';
export { waitUntil, type Building, type Person, type Phone };

let browser: Browser;
const openPhones: Phone[] = [];

beforeAll(async () => {
  browser = await launchBrowser();
});

afterEach(async () => {
  const phones = openPhones.splice(0);
  const testName = expect.getState().currentTestName?.replace(/\W+/g, '-');
  for (const [index, phone] of phones.entries()) {
    await phone.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, 'e2e', `${testName}-${index}.png`),
    });
    await phone.close();
  }
  expect(phones.flatMap(phone => phone.uncaughtErrors)).toEqual([]);
});

afterAll(() => browser.close());

/** Loads e2e/features/`name`.feature. */
export function loadFeatureFile(name: string) {
  return loadFeature(path.join(__dirname, '../features', `${name}.feature`));
}

export function createBuilding(
  details?: Parameters<typeof createBuildingOnBackend>[1],
): Promise<Building> {
  return createBuildingOnBackend(getEnvironment(), details);
}

/** Launches the app with `person` signed in, or signed out if null. */
export async function openPhone(
  person: Person | null,
  options?: PhoneOptions,
): Promise<Phone> {
  const phone = await Phone.create(
    browser,
    getEnvironment().previewUrl,
    person,
    options,
  );
  openPhones.push(phone);
  await phone.launch();
  return phone;
}

export function waitForMail(
  recipient: string,
  textPattern: RegExp,
): Promise<Mail> {
  return waitUntil(() =>
    fs
      .readFileSync(getEnvironment().mailLogPath, 'utf8')
      .split('\n')
      .filter(Boolean)
      .map((line): Mail => JSON.parse(line))
      .find(
        mail => mail.recipient === recipient && textPattern.test(mail.text),
      ),
  );
}
