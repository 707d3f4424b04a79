// Runs app tests on the phone's style runtime, which the browser preview does not use.
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

let logSpy: jest.SpyInstance;

beforeEach(() => {
  setupAllComponents();
  registerCSS(process.env.NATIVE_STYLESHEET ?? '', {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
  });
  logSpy = jest.spyOn(console, 'log');
});

// A class such as `active:*` or `shadow-*` that appears after the first render remounts the component on a phone.
afterEach(() => {
  const remountWarnings = logSpy.mock.calls.filter(([message]) =>
    String(message).startsWith('CssInterop upgrade warning'),
  );
  logSpy.mockRestore();
  expect(remountWarnings).toEqual([]);
});
