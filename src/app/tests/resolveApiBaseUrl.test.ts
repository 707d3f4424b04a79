import { resolveApiBaseUrl } from '../resolveApiBaseUrl';

test.each([undefined, '', 'http://madang.example.com'])(
  'a release build refuses the URL %j',
  url => {
    expect(() => resolveApiBaseUrl(url, false)).toThrow('MADANG_API_URL');
  },
);

test('a release build accepts an HTTPS URL', () => {
  expect(resolveApiBaseUrl('https://madang.example.com/', false)).toBe(
    'https://madang.example.com',
  );
});

test('a development build defaults to the local server', () => {
  expect(resolveApiBaseUrl(undefined, true)).toBe('http://localhost:8080');
});
