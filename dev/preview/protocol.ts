// What the preview page shares with the preview server and the browser tests.
import type {
  RootStackParamList,
  RouteName,
} from '../../src/shared/navigation/routes';
import type { FakeDevice } from '../fakes/FakeDevice';

export const DEVICE_STORAGE_KEY = 'device';
export const APP_STORAGE_PREFIX = 'app/';

/** A browser cannot add headers to an image request, so the proxy turns this cookie into one. */
export const TOKEN_COOKIE_NAME = 'previewToken';

/** A route name with its parameters. */
export type RouteTarget = {
  [Name in RouteName]: undefined extends RootStackParamList[Name]
    ? [Name, RootStackParamList[Name]?]
    : [Name, RootStackParamList[Name]];
}[RouteName];

export interface PreviewControls {
  device: FakeDevice;
  isNavigationReady(): boolean;
  navigate(routeName: RouteName, parameters?: object): void;
}

declare global {
  interface Window {
    preview?: PreviewControls;
  }
}
