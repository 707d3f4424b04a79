import type {
  Browser,
  BrowserContextOptions,
  Locator,
  Page,
  Route,
} from 'playwright-core';
import type { DeviceState } from '../../dev/fakes/FakeDevice';
import type { Person } from '../../dev/harness/people';
import {
  APP_STORAGE_PREFIX,
  DEVICE_STORAGE_KEY,
  type RouteTarget,
} from '../../dev/preview/protocol';
import { SESSION_STORAGE_KEY } from '../../src/shared/session/sessionStorage';

const ACTION_TIMEOUT_MS = 30_000;

export interface PhoneOptions extends Pick<
  BrowserContextOptions,
  'colorScheme' | 'deviceScaleFactor' | 'locale' | 'timezoneId' | 'viewport'
> {
  device?: Partial<DeviceState>;
}

export function isApiUrl({ pathname, protocol }: URL): boolean {
  return (
    protocol === 'http:' &&
    pathname !== '/' &&
    !pathname.startsWith('/preview/')
  );
}

function abortRequest(route: Route): Promise<void> {
  return route.abort('internetdisconnected');
}

async function createStorageEntries(
  person: Person | null,
  device: PhoneOptions['device'],
) {
  const entries = [
    {
      name: DEVICE_STORAGE_KEY,
      value: JSON.stringify({ token: person?.token ?? null, ...device }),
    },
  ];
  if (person) {
    const session = {
      account: await person.api.get('/me'),
      buildingId: person.buildingId,
    };
    entries.push({
      name: APP_STORAGE_PREFIX + SESSION_STORAGE_KEY,
      value: JSON.stringify(session),
    });
  }
  return entries;
}

/** One installation of the app, in its own browser context. */
export class Phone {
  readonly page: Page;
  readonly uncaughtErrors: Error[] = [];

  private constructor(page: Page) {
    this.page = page;
    page.on('pageerror', error => this.uncaughtErrors.push(error));
  }

  /** Installs the app with `person` signed in, or signed out if null. Call `launch` next. */
  static async create(
    browser: Browser,
    previewUrl: string,
    person: Person | null,
    { device, ...contextOptions }: PhoneOptions = {},
  ): Promise<Phone> {
    const context = await browser.newContext({
      baseURL: previewUrl,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'Asia/Seoul',
      reducedMotion: 'reduce',
      storageState: {
        cookies: [],
        origins: [
          {
            origin: previewUrl,
            localStorage: await createStorageEntries(person, device),
          },
        ],
      },
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    return new Phone(await context.newPage());
  }

  /** Starts the app cold. Storage and the device state survive; `deviceChanges` happen while the app is closed. */
  async launch(deviceChanges?: Partial<DeviceState>): Promise<void> {
    if (deviceChanges) {
      const deviceJson = JSON.stringify({
        ...(await this.getDeviceState()),
        ...deviceChanges,
      });
      // Any same-origin document without the app gives access to its storage.
      await this.page.goto('/preview/styles.css');
      await this.page.evaluate(
        ({ key, value }) => localStorage.setItem(key, value),
        { key: DEVICE_STORAGE_KEY, value: deviceJson },
      );
    }
    await this.page.goto('/');
    await this.page
      .waitForFunction(() => window.preview?.isNavigationReady())
      .catch((error: unknown) => {
        throw this.uncaughtErrors[0] ?? error;
      });
  }

  async navigate(...[routeName, parameters]: RouteTarget): Promise<void> {
    await this.page.evaluate(
      target => window.preview?.navigate(target.routeName, target.parameters),
      { routeName, parameters: parameters as object | undefined },
    );
  }

  async updateDevice(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(
      deviceChanges => window.preview?.device.update(deviceChanges),
      changes,
    );
  }

  async getDeviceState(): Promise<DeviceState> {
    const state = await this.page.evaluate(() => window.preview?.device.state);
    if (!state) {
      throw new Error('The app is not running. Call launch first.');
    }
    return state;
  }

  /** Switches airplane mode, which stays in effect across `launch`. */
  async setOnline(isOnline: boolean): Promise<void> {
    await (isOnline
      ? this.page.unroute(isApiUrl, abortRequest)
      : this.page.route(isApiUrl, abortRequest));
    await this.updateDevice({ isOnline });
  }

  /** Matches the current screen only. Covered screens stay mounted, and an inactive tab is only `aria-hidden`. */
  getByText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  getByRole(
    role: Parameters<Page['getByRole']>[0],
    name: string | RegExp,
  ): Locator {
    return this.page
      .getByRole(role, { name, exact: true })
      .filter({ visible: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getByRole('button', name).last().click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getByRole('textbox', label).fill(text);
  }

  async waitForText(
    text: string | RegExp,
    timeoutMs = ACTION_TIMEOUT_MS,
  ): Promise<void> {
    await this.getByText(text).first().waitFor({ timeout: timeoutMs });
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
