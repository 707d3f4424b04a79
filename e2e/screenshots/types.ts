import type { Person } from '../../dev/harness/people';
import type { RouteTarget } from '../../dev/preview/protocol';
import type { CastKey } from '../../dev/seed/cast';
import type { Language } from '../../src/shared/i18n';
import type { Phone, PhoneOptions } from '../support/Phone';

export const SCREEN_STATES = [
  'loaded',
  'loading',
  'empty',
  'error',
  'offline',
] as const;
export type ScreenState = (typeof SCREEN_STATES)[number];

/** The extra states of a screen that lists a building's data. */
export const LIST_STATES: ScreenState[] = [
  'loading',
  'empty',
  'error',
  'offline',
];
/** The extra states of a screen that loads one resource. */
export const DETAIL_STATES: ScreenState[] = ['loading', 'error', 'offline'];

export interface ScreenContext {
  person: Person;
  buildingId: string;
}

export interface ScreenSpec {
  /** Part of the file name, in kebab case. */
  name: string;
  user: CastKey | 'signedOut';
  /** A function looks ids up through `person.api`. Without a route, the app's first screen is captured. */
  route?: RouteTarget | ((context: ScreenContext) => Promise<RouteTarget>);
  /** Runs after navigation. `pickText` selects a label for the language being captured. */
  interact?: (
    phone: Phone,
    pickText: (texts: Record<Language, string>) => string,
  ) => Promise<unknown>;
  /** States to capture besides `loaded`. */
  states?: ScreenState[];
  device?: PhoneOptions['device'];
}
