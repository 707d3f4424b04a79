import { act, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { renderApp } from '../../../../dev/testing';
import { PREFERENCES_STORAGE_KEY } from '../PreferencesProvider';

afterEach(() => act(() => colorScheme.set('system')));

async function restartWithStoredValue(json: string) {
  const app = await renderApp();
  await app.services.storage.setItem(PREFERENCES_STORAGE_KEY, json);
  await app.restart();
}

test("the language follows the device's by default", async () => {
  await renderApp({ device: { languageTag: 'ko-KR' } });

  expect(await screen.findByText('고정된 공지가 없습니다')).toBeOnTheScreen();
});

test("a stored dark appearance reaches the phone's style runtime", async () => {
  await restartWithStoredValue(
    JSON.stringify({ language: 'en', appearance: 'dark' }),
  );

  expect(await screen.findByText('Nothing is pinned')).toHaveStyle({
    color: 'rgba(248, 250, 252, 1)',
  });
});

test('an unreadable stored value falls back to the defaults', async () => {
  await restartWithStoredValue('{');

  expect(await screen.findByText('Nothing is pinned')).toBeOnTheScreen();
});
