import { TEST_PASSWORD } from '../../dev/harness/people';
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
  {
    name: 'choose-building',
    user: 'signedOut',
    async interact(phone, pickText) {
      await phone.fillField(
        pickText({ en: 'Email', ko: '이메일' }),
        CAST.owner4.email,
      );
      await phone.fillField(
        pickText({ en: 'Password', ko: '비밀번호' }),
        TEST_PASSWORD,
      );
      await phone.pressButton(pickText({ en: 'Sign in', ko: '로그인' }));
    },
  },
  { name: 'switch-building', user: 'owner4', route: ['BuildingPicker'] },
  { name: 'join-building', user: 'owner', route: ['JoinBuilding'] },
];
