import { LIST_STATES, type ScreenSpec } from './types';

export const homeScreens: ScreenSpec[] = [
  { name: 'owner', user: 'owner', states: LIST_STATES },
  { name: 'manager', user: 'manager' },
  {
    name: 'end',
    user: 'tenant',
    interact: phone =>
      phone.getByText('Supplier meeting').scrollIntoViewIfNeeded(),
  },
  {
    name: 'building-switcher',
    user: 'owner',
    interact: phone => phone.pressButton(/^Gasan Tech Center,/),
  },
  { name: 'more', user: 'manager', route: ['Tabs', { screen: 'More' }] },
];
