import { DETAIL_STATES, type ScreenSpec } from './types';

export const settingsScreens: ScreenSpec[] = [
  { name: 'settings', user: 'owner', route: ['Settings'], states: ['offline'] },
  {
    name: 'settings-end',
    user: 'owner',
    route: ['Settings'],
    interact: phone => phone.getByText(/1\.0\.0/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'permissions-denied',
    user: 'tenant',
    route: ['Settings'],
    device: { pushPermission: 'denied', biometryType: null },
  },
  {
    name: 'language',
    user: 'tenant',
    route: ['Settings'],
    interact: (phone, pickText) =>
      phone.pressButton(new RegExp(pickText({ en: 'Language', ko: '언어' }))),
  },
  { name: 'profile', user: 'tenant', route: ['EditProfile'] },
  { name: 'change-password', user: 'tenant', route: ['ChangePassword'] },
  {
    name: 'devices',
    user: 'tenant',
    route: ['SignedInDevices'],
    states: DETAIL_STATES,
  },
  { name: 'sign-out-devices', user: 'tenant', route: ['SignOutOtherDevices'] },
  { name: 'delete-account', user: 'owner', route: ['DeleteAccount'] },
];
