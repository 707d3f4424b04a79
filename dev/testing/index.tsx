// The API of an app test. Importing it starts a fresh in-memory `server` before each test.
import { CommonActions } from '@react-navigation/native';
import {
  act,
  cleanup,
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../App';
import type { Schemas } from '../../src/shared/api';
import { navigationRef } from '../../src/shared/navigation';
import type { Services } from '../../src/shared/services';
import { writeStoredSession } from '../../src/shared/session/sessionStorage';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeDevice, type DeviceState } from '../fakes/FakeDevice';
import type { RouteTarget } from '../preview/protocol';
import { startMemoryServer, type MemoryServer } from '../server';
import { BUILDING } from '../server/AccountStore';
import './nativeStyles';

export { BUILDING, buildMembership, PASSWORD } from '../server/AccountStore';
export { createError } from '../server/responses';

configure({ asyncUtilTimeout: 20_000 });

export let server: MemoryServer;

beforeEach(async () => {
  // Responses and socket events arrive over a real connection, so their updates cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  server = await startMemoryServer();
});

afterEach(async () => {
  cleanup();
  await server.stop();
});

interface RenderAppOptions {
  /** The role of a new account. Ignored if `account` is given. */
  role?: Schemas['Role'];
  /** An account from `server.accounts.add`, or null to start signed out. */
  account?: Schemas['Account'] | null;
  route?: RouteTarget;
  device?: Partial<DeviceState>;
}

function navigate(...[routeName, parameters]: RouteTarget): void {
  act(() =>
    navigationRef.dispatch(CommonActions.navigate(routeName, parameters)),
  );
}

async function launchApp(services: Services): Promise<void> {
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Renders the whole app against `server`, with a fake device. */
export async function renderApp({
  role = 'tenant',
  account = server.accounts.add({}, { role }),
  route,
  device: deviceState,
}: RenderAppOptions = {}) {
  const device = new FakeDevice({
    token: account && server.accounts.issueToken(account),
    ...deviceState,
  });
  const services = createFakeServices(server.url, device);
  if (account) {
    await writeStoredSession(services.storage, {
      account,
      buildingId: BUILDING.id,
    });
  }
  server.setReachable(device.state.isOnline);
  await launchApp(services);
  if (route) {
    navigate(...route);
  }

  function updateDevice(changes: Partial<DeviceState>): void {
    act(() => device.update(changes));
  }

  return {
    device,
    services,
    navigate,
    updateDevice,
    /** Switches airplane mode. */
    setOnline(isOnline: boolean): void {
      server.setReachable(isOnline);
      updateDevice({ isOnline });
    },
    /** Starts the app cold. Storage and the device state survive. */
    async restart(deviceChanges: Partial<DeviceState> = {}): Promise<void> {
      screen.unmount();
      device.update(deviceChanges);
      await launchApp(services);
    },
  };
}

/** Waits until the app's socket is connected, so that it receives what the server emits next. */
export async function waitForSocket(): Promise<void> {
  await waitFor(() =>
    expect(server.io.sockets.sockets.size).toBeGreaterThan(0),
  );
}

/** Presses the topmost button named `name`, once it is on screen. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await userEvent.press(buttons[buttons.length - 1]!);
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
