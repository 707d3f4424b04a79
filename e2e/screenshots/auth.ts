import { CAST } from '../../dev/seed/cast';
import type { ScreenSpec } from './types';

export const authScreens: ScreenSpec[] = [
  { name: 'sign-in', user: 'signedOut' },
  {
    name: 'sign-in-refused',
    user: 'signedOut',
    async interact(phone, pickText) {
      await phone.fillField(
        pickText({ en: 'Email', ko: '이메일' }),
        'nobody@madang.example',
      );
      await phone.fillField(
        pickText({ en: 'Password', ko: '비밀번호' }),
        'wrong-password',
      );
      await phone.pressButton(pickText({ en: 'Sign in', ko: '로그인' }));
    },
  },
  {
    name: 'unlock',
    user: 'owner',
    device: {
      token: null,
      protectedToken: 'locked',
      biometricResults: ['failed'],
    },
  },
  {
    name: 'unlock-unavailable',
    user: 'owner',
    device: {
      token: null,
      protectedToken: 'locked',
      biometricResults: ['unavailable'],
    },
  },
  { name: 'sign-up', user: 'signedOut', route: ['SignUp'] },
  {
    name: 'sign-up-invalid',
    user: 'signedOut',
    route: ['SignUp'],
    interact: (phone, pickText) =>
      phone.pressButton(pickText({ en: 'Sign up', ko: '가입 신청' })),
  },
  { name: 'forgot-password', user: 'signedOut', route: ['ForgotPassword'] },
  {
    name: 'reset-password',
    user: 'signedOut',
    route: ['ResetPassword', { email: CAST.owner.email }],
  },
  { name: 'waiting', user: 'applicant', states: ['offline'] },
  { name: 'building-picker', user: 'owner', route: ['BuildingPicker'] },
  { name: 'join-building', user: 'owner', route: ['JoinBuilding'] },
];
