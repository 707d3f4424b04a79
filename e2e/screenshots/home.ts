import { type ScreenSpec } from './types';

export const homeScreens: ScreenSpec[] = [
  { name: 'more', user: 'manager', route: ['Tabs', { screen: 'More' }] },
];
