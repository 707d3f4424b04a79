import { screen } from '@testing-library/react-native';
import { fillField, PASSWORD, pressButton } from '../../../../dev/testing';

export function findTabBar() {
  return screen.findByLabelText('More');
}

export async function submitSignIn(
  email: string,
  password = PASSWORD,
): Promise<void> {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
